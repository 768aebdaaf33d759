import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount } from '@/lib/format/numbers';
import {
  buildExcerpt,
  countChapterWords,
  isIncluded,
  type ImportChapter,
} from '@/lib/manuscript/importPreview';
import { fonts } from '@/lib/theme/fonts';

type ImportChapterRowProps = {
  chapter: ImportChapter;
  shouldJoinLines: boolean;
  onPress: () => void;
};

export function ImportChapterRow({ chapter, shouldJoinLines, onPress }: ImportChapterRowProps) {
  const { section, mergedSections } = chapter;
  const details = [formatCount(countChapterWords(chapter), 'word')];
  if (mergedSections.length > 0)
    details.push(`${formatCount(mergedSections.length + 1, 'part')} merged`);

  return (
    <Touchable
      accessibilityHint="Rename, merge or leave out"
      onPress={onPress}
      className="mx-5 flex-row items-center gap-3 border-b border-border py-3"
    >
      <View className="flex-1 gap-0.5">
        <Text
          variant="bodyLarge"
          color={isIncluded(chapter) ? 'textPrimary' : 'textTertiary'}
          numberOfLines={2}
        >
          {section.title || 'Untitled'}
        </Text>
        <Text variant="caption" color="textTertiary">
          {details.join(' · ')}
        </Text>
        {isIncluded(chapter) && section.body !== '' && (
          <Text color="textSecondary" numberOfLines={3} style={{ fontFamily: fonts.serif.regular }}>
            {buildExcerpt(section.body, shouldJoinLines)}
          </Text>
        )}
      </View>
      {!isIncluded(chapter) && <Badge label="Left out" />}
      <Icon icon={EllipsisVertical} size={20} />
    </Touchable>
  );
}
