import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import {
  diffPassage,
  findDifferingPassages,
  selectSide,
  type Segment,
} from '@/lib/editor/differences';
import { formatDateTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import type { DatedText } from '@/lib/sync/draftBuffer';
import type { TextDirection } from '@/lib/text/direction';
import { countWords } from '@/lib/text/wordCount';
import { colors, withOpacity } from '@/lib/theme/colors';

import { SegmentText } from './segmentText';

const INITIAL_PASSAGE_COUNT = 3;
const PASSAGE_COUNT_STEP = 20;

const changeStyles = {
  added: { backgroundColor: withOpacity(colors.accent, 0.3) },
  removed: { backgroundColor: withOpacity(colors.info, 0.3) },
};

type ConflictSideProps = {
  label: string;
  icon: LucideIcon;
  text: DatedText;
  hasOwnTitle: boolean;
  passages: Segment[][];
  direction: TextDirection;
};

function ConflictSide({ label, icon, text, hasOwnTitle, passages, direction }: ConflictSideProps) {
  const wordCount = useMemo(() => countWords(text.body), [text.body]);
  return (
    <View testID={`conflict-${label}`} className="gap-2 rounded-card bg-sunken p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={16} />
        <Text variant="caption" weight="semibold" className="flex-1">
          {`${label} · ${formatDateTime(text.savedAt)} · ${formatCount(wordCount, 'word')}`}
        </Text>
      </View>
      {hasOwnTitle && <Text color="textSecondary">{`Title: ${text.title || 'none'}`}</Text>}
      {passages.map((segments, index) =>
        segments.length > 0 ? (
          <SegmentText
            key={index}
            segments={segments}
            direction={direction}
            changeStyles={changeStyles}
          />
        ) : (
          <Text key={index} variant="caption" color="textTertiary">
            This version has no such passage.
          </Text>
        ),
      )}
    </View>
  );
}

type ConflictComparisonProps = { mine: DatedText; server: DatedText; direction: TextDirection };

export function ConflictComparison({ mine, server, direction }: ConflictComparisonProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PASSAGE_COUNT);
  const passages = useMemo(
    () => findDifferingPassages(server.body, mine.body),
    [server.body, mine.body],
  );
  const visibleDiffs = useMemo(
    () => passages.slice(0, visibleCount).map(diffPassage),
    [passages, visibleCount],
  );
  const hiddenCount = passages.length - visibleDiffs.length;
  const sharedProps = { hasOwnTitle: mine.title !== server.title, direction };

  return (
    <View className="gap-3">
      <ConflictSide
        {...sharedProps}
        label="Mine"
        icon={Smartphone}
        text={mine}
        passages={visibleDiffs.map((diff) => selectSide(diff, 'added'))}
      />
      <ConflictSide
        {...sharedProps}
        label="Server"
        icon={Cloud}
        text={server}
        passages={visibleDiffs.map((diff) => selectSide(diff, 'removed'))}
      />
      {passages.length === 0 && !sharedProps.hasOwnTitle && (
        <Text color="textSecondary">
          The two versions have the same words and differ only in spacing.
        </Text>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="small"
          label={`Show ${formatCount(Math.min(hiddenCount, PASSAGE_COUNT_STEP), 'more difference')}`}
          onPress={() => setVisibleCount(visibleCount + PASSAGE_COUNT_STEP)}
        />
      )}
    </View>
  );
}
