import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chipRow';
import { Text } from '@/components/ui/text';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '@/lib/labels/categories';
import { CONTENT_RATING_LABELS, WARNING_LABELS } from '@/lib/labels/work';
import { getLanguageDirection } from '@/lib/text/direction';
import { textVariants } from '@/lib/theme/typography';

const COLLAPSED_LINE_COUNT = 4;

export const WorkDescription = memo(function WorkDescription({ work }: { work: WorkDetail }) {
  const { width, fontScale } = useWindowDimensions();
  // A new key measures the summary again, which may now fit without a More button.
  const layoutKey = [width, fontScale, work.summary].join();

  return (
    <View className="gap-2">
      {work.summary !== '' && <Summary key={layoutKey} work={work} />}
      <ChipRow wraps>
        <Chip label={CATEGORY_LABELS[work.category]} icon={CATEGORY_ICONS[work.category]} />
        <Chip
          label={CONTENT_RATING_LABELS[work.contentRating]}
          color={work.contentRating === 'mature' ? 'danger' : undefined}
        />
        {work.warnings.map((warning) => (
          <Chip
            key={warning}
            label={WARNING_LABELS[warning]}
            icon={TriangleAlert}
            color="warning"
          />
        ))}
      </ChipRow>
    </View>
  );
});

function Summary({ work }: { work: WorkDetail }) {
  const { fontScale } = useWindowDimensions();
  // A `short` summary is allowed one extra line; filling that line proves that it is long.
  const [state, setState] = useState<'short' | 'collapsed' | 'expanded'>('short');
  const lineLimits = {
    short: COLLAPSED_LINE_COUNT + 1,
    collapsed: COLLAPSED_LINE_COUNT,
    expanded: undefined,
  };
  const direction = getLanguageDirection(work.language);

  function detectOverflow({ nativeEvent }: LayoutChangeEvent) {
    const lineHeight = textVariants.body.lineHeight * fontScale;
    const lineCount = Math.round(nativeEvent.layout.height / lineHeight);
    if (state === 'short' && lineCount > COLLAPSED_LINE_COUNT) setState('collapsed');
  }

  return (
    <View>
      <Text
        color="textSecondary"
        numberOfLines={lineLimits[state]}
        onLayout={detectOverflow}
        style={{ writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' }}
      >
        {work.summary}
      </Text>
      {state !== 'short' && (
        <Button
          label={state === 'expanded' ? 'Less' : 'More'}
          variant="link"
          size="small"
          className="-my-2 -ml-2 self-start"
          onPress={() => setState(state === 'expanded' ? 'collapsed' : 'expanded')}
        />
      )}
    </View>
  );
}
