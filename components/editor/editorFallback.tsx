import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProseColumn } from '@/components/prose/proseColumn';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useHasSidebar } from '@/hooks/editor/useHasSidebar';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';

import { EditorHeader } from './editorHeader';
import { EditorPage } from './editorPage';

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '62%', '100%', '96%', '45%'] as const;

export function EditorSkeleton() {
  const palette = useReaderPalette();
  const backgroundColor = palette.divider;
  return (
    <EditorPage>
      <EditorHeader />
      <View accessible role="progressbar" aria-label="Loading chapter">
        <ProseColumn className="gap-4 pt-14">
          <Skeleton style={{ width: '55%', height: 28, backgroundColor }} />
          {SKELETON_LINE_WIDTHS.map((width, index) => (
            <Skeleton key={index} style={{ width, height: 14, backgroundColor }} />
          ))}
        </ProseColumn>
      </View>
    </EditorPage>
  );
}

/** Hosts an error or refused state, which needs the app's dark background. */
export function EditorFallback({ children }: { children: ReactNode }) {
  const hasSidebar = useHasSidebar();
  return <Screen header={hasSidebar ? undefined : <Header />}>{children}</Screen>;
}
