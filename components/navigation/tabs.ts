import CircleUser from 'lucide-react-native/icons/circle-user';
import Compass from 'lucide-react-native/icons/compass';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';

/** The tabs in display order. `name` is the route's file name in `app/(tabs)`. */
export const TABS = [
  { name: 'discover', label: 'Discover', icon: Compass },
  { name: 'search', label: 'Search', icon: Search },
  { name: 'library', label: 'Library', icon: LibraryBig },
  { name: 'write', label: 'Write', icon: PenLine },
  { name: 'profile', label: 'Profile', icon: CircleUser },
];
