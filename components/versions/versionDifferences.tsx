import Equal from 'lucide-react-native/icons/equal';
import { useMemo } from 'react';

import { SegmentText } from '@/components/editor/segmentText';
import { Card } from '@/components/ui/card';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { Text } from '@/components/ui/text';
import { diffPassage, findDifferingPassages, type Passage } from '@/lib/editor/differences';
import type { ChapterText } from '@/lib/sync/types';
import type { TextDirection } from '@/lib/text/direction';
import { colors, withOpacity } from '@/lib/theme/colors';

type LabeledPassage = Passage & { label?: string };

const SPOKEN_PREFIXES = { unchanged: '', added: 'Comes back: ', removed: 'Removed: ' };

const changeStyles = {
  added: { color: colors.textPrimary, backgroundColor: withOpacity(colors.success, 0.25) },
  removed: {
    color: colors.danger,
    backgroundColor: withOpacity(colors.danger, 0.12),
    textDecorationLine: 'line-through',
  },
} as const;

const legend = (
  <Text variant="caption" color="textSecondary" className="px-5 py-4">
    Restoring brings back{' '}
    <Text variant="caption" style={changeStyles.added}>
      these
    </Text>{' '}
    and removes{' '}
    <Text variant="caption" style={changeStyles.removed}>
      these
    </Text>
    .
  </Text>
);

function PassageCard({
  passage,
  direction,
}: {
  passage: LabeledPassage;
  direction: TextDirection;
}) {
  const segments = useMemo(() => diffPassage(passage), [passage]);
  const spokenText = segments.map(({ kind, text }) => SPOKEN_PREFIXES[kind] + text).join(', ');
  return (
    <Card className="mx-5 mb-3 gap-1">
      {passage.label && (
        <Text variant="caption" color="textTertiary">
          {passage.label}
        </Text>
      )}
      <SegmentText
        segments={segments}
        direction={direction}
        changeStyles={changeStyles}
        accessibilityLabel={spokenText}
      />
    </Card>
  );
}

type VersionDifferencesProps = {
  currentText: ChapterText;
  version: ChapterText;
  direction: TextDirection;
};

export function VersionDifferences({ currentText, version, direction }: VersionDifferencesProps) {
  const passages = useMemo((): LabeledPassage[] => {
    const bodyPassages = findDifferingPassages(currentText.body, version.body);
    if (currentText.title === version.title) return bodyPassages;
    return [
      { label: 'Title', oldText: currentText.title, newText: version.title },
      ...bodyPassages,
    ];
  }, [currentText, version]);

  if (passages.length === 0) {
    return (
      <StateView
        icon={Equal}
        title="No differences"
        message="This version has the same words as your current text."
      />
    );
  }
  return (
    <ScreenList
      data={passages}
      ListHeaderComponent={legend}
      renderItem={({ item }) => <PassageCard passage={item} direction={direction} />}
    />
  );
}
