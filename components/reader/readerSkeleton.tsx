import { View } from 'react-native';

import { ProseColumn } from '@/components/prose/proseColumn';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';

import { ReaderPage } from './readerPage';
import { TOP_BAR_HEIGHT, TopBar } from './topBar';

const LINE_WIDTHS = ['100%', '100%', '100%', '62%'] as const;
const PARAGRAPH_KEYS = [1, 2, 3];

export function ReaderSkeleton() {
  const { bars: backgroundColor } = useReaderPalette();

  return (
    <ReaderPage overlay={<TopBar />}>
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={{ paddingTop: TOP_BAR_HEIGHT }}
      >
        <ProseColumn className="gap-7 pt-11">
          <View className="h-7 w-1/2 self-center rounded-md" style={{ backgroundColor }} />
          {PARAGRAPH_KEYS.map((key) => (
            <View key={key} className="gap-3.5">
              {LINE_WIDTHS.map((width, index) => (
                <View key={index} className="h-3.5 rounded-md" style={{ width, backgroundColor }} />
              ))}
            </View>
          ))}
        </ProseColumn>
      </View>
    </ReaderPage>
  );
}
