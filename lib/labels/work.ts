import type { Completion, ContentRating, Warning } from '@/lib/api/schema.gen';

import { createOptions } from './option';

export const CONTENT_RATING_LABELS: Record<ContentRating, string> = {
  general: 'General',
  teen: 'Teen',
  mature: 'Mature',
};

export const CONTENT_RATING_OPTIONS = createOptions(CONTENT_RATING_LABELS, {
  general: 'Suitable for every reader',
  teen: 'Some violence, strong language or difficult themes',
  mature: 'Only shown to readers 18 and older',
});

export const WARNING_LABELS: Record<Warning, string> = {
  violence: 'Violence',
  sexual_content: 'Sexual content',
  self_harm: 'Self-harm',
  substance_use: 'Substance use',
  other: 'Other sensitive content',
};

export const WARNING_OPTIONS = createOptions(WARNING_LABELS);

export const COMPLETION_LABELS: Record<Completion, string> = {
  ongoing: 'Ongoing',
  complete: 'Complete',
};

export const COMPLETION_OPTIONS = createOptions(COMPLETION_LABELS, {
  ongoing: 'More chapters are coming',
  complete: 'The story is finished',
});

/** A draft work may have no title yet. */
export function getWorkTitle(title: string | null | undefined): string {
  return title?.trim() || 'Untitled';
}
