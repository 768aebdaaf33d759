import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/iconButton';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';

import { SearchState } from './searchState';

export function RecentSearchList({ onSelect }: { onSelect: (text: string) => void }) {
  const { searches, removeSearch, clearSearches } = useRecentSearches();

  if (searches.length === 0) {
    return (
      <SearchState
        icon={Search}
        title="Find your next story."
        message="Search by title, author or summary."
      />
    );
  }
  return (
    <ScreenScrollView>
      <SectionHeader title="Recent searches" className="pl-5 pr-3">
        <Button label="Clear all" variant="link" size="small" onPress={clearSearches} />
      </SectionHeader>
      {searches.map((text) => (
        <View key={text} className="flex-row items-center pr-2">
          <Touchable
            onPress={() => onSelect(text)}
            className="min-h-12 flex-1 flex-row items-center gap-3.5 pl-5"
          >
            <Icon icon={Clock} size={18} color="textTertiary" />
            <Text variant="bodyLarge" numberOfLines={1} className="shrink">
              {text}
            </Text>
          </Touchable>
          <IconButton
            icon={X}
            size={18}
            color="textTertiary"
            label={`Remove ${text} from recent searches`}
            onPress={() => removeSearch(text)}
          />
        </View>
      ))}
    </ScreenScrollView>
  );
}
