import { useIsFocused } from 'expo-router';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { ProseColumn } from '@/components/prose/proseColumn';
import { IconButton } from '@/components/ui/iconButton';
import { Text } from '@/components/ui/text';
import { useFindReplace } from '@/hooks/editor/useFindReplace';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import type { BodyEditor } from '@/lib/editor/bodyEditor';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';
import { showToast } from '@/lib/toast';

import { FindField } from './findField';
import { MatchExcerpt } from './matchExcerpt';
import { PageLink } from './pageLink';

type FindBarProps = { editor: BodyEditor; onFocusBody: () => void; onClose: () => void };

export function FindBar({ editor, onFocusBody, onClose }: FindBarProps) {
  const palette = useReaderPalette();
  const { query, setQuery, text, matches, matchIndex, selectMatch, replaceMatch, replaceAll } =
    useFindReplace(editor);
  const [replacement, setReplacement] = useState('');
  const match = matches[matchIndex];
  useBackHandler(useIsFocused(), onClose);

  function showMatch(step: -1 | 0 | 1) {
    selectMatch(step);
    onFocusBody();
  }

  function handleReplaceAll() {
    showToast(`Replaced ${formatCount(replaceAll(replacement), 'match', 'matches')}.`, {
      tone: 'success',
    });
    onClose();
  }

  return (
    <ProseColumn className="gap-1.5 pb-2 pl-3 pr-1">
      <View className="mt-1 flex-row items-center gap-2 pl-1">
        {match && <MatchExcerpt text={text} match={match} onPress={() => showMatch(0)} />}
        {query.text !== '' && (
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            variant="caption"
            aria-live="polite"
            className="py-1 pr-3"
            style={{ color: palette.secondaryText }}
          >
            {match
              ? `${formatNumber(matchIndex + 1)} of ${formatNumber(matches.length)}`
              : 'No matches'}
          </Text>
        )}
      </View>
      <View className="flex-row items-center">
        <FindField
          label="Find"
          autoFocus
          value={query.text}
          onChangeText={(typedText) => setQuery({ ...query, text: typedText })}
          returnKeyType="search"
          onSubmitEditing={() => match && showMatch(0)}
          trailing={
            <IconButton
              icon={CaseSensitive}
              label="Match case"
              isSelected={query.isCaseSensitive}
              tint={query.isCaseSensitive ? palette.accent : palette.secondaryText}
              onPress={() => setQuery({ ...query, isCaseSensitive: !query.isCaseSensitive })}
            />
          }
        />
        <IconButton
          icon={ChevronUp}
          tint={palette.text}
          label="Previous match"
          disabled={!match}
          onPress={() => showMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          tint={palette.text}
          label="Next match"
          disabled={!match}
          onPress={() => showMatch(1)}
        />
        <IconButton icon={X} tint={palette.text} label="Close find" onPress={onClose} />
      </View>
      <View className="flex-row items-center">
        <FindField label="Replace with" value={replacement} onChangeText={setReplacement} />
        <View className="min-w-[132px] flex-row justify-around">
          <PageLink label="Replace" disabled={!match} onPress={() => replaceMatch(replacement)} />
          <PageLink
            label="All"
            accessibilityLabel="Replace all"
            disabled={!match}
            onPress={handleReplaceAll}
          />
        </View>
      </View>
    </ProseColumn>
  );
}
