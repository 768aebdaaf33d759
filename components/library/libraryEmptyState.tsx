import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SearchX from 'lucide-react-native/icons/search-x';

import { StateView } from '@/components/ui/stateView';
import type { LibraryFilter } from '@/lib/library/entries';

const discoverAction = {
  label: 'Discover stories',
  onPress: () => router.navigate('/discover'),
  isPrimary: true,
};

type LibraryEmptyStateProps = {
  filter: LibraryFilter;
  onClearQuery: () => void;
  onShowSaved: () => void;
};

export function LibraryEmptyState({ filter, onClearQuery, onShowSaved }: LibraryEmptyStateProps) {
  if (filter.query.trim() !== '') {
    return (
      <StateView
        icon={SearchX}
        title="No stories match."
        message="Try part of a title or an author’s name."
        action={{ label: 'Clear filter', onPress: onClearQuery }}
      />
    );
  }

  switch (filter.view) {
    case 'saved':
      return (
        <StateView
          icon={Bookmark}
          title="Save stories to find them here."
          action={discoverAction}
        />
      );
    case 'new_chapters':
      return (
        <StateView
          icon={CheckCheck}
          title="No new chapters."
          message="Saved stories show here when their authors publish more."
          action={{ label: 'Show saved stories', onPress: onShowSaved }}
        />
      );
    case 'recent':
      return (
        <StateView icon={BookOpen} title="Stories you open show here." action={discoverAction} />
      );
  }
}
