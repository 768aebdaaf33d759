import type { ChapterAction } from '@/hooks/editor/useChapterAction';

export type EditorSheet = ChapterAction | 'menu' | 'textSettings' | 'conflict' | 'changeSchedule';
