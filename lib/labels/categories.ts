import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Drama from 'lucide-react-native/icons/drama';
import Feather from 'lucide-react-native/icons/feather';
import Ghost from 'lucide-react-native/icons/ghost';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Rocket from 'lucide-react-native/icons/rocket';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Swords from 'lucide-react-native/icons/swords';
import Zap from 'lucide-react-native/icons/zap';

import type { Category } from '@/lib/api/schema.gen';

import { createOptions } from './option';

export const CATEGORY_LABELS: Record<Category, string> = {
  fantasy: 'Fantasy',
  romance: 'Romance',
  mystery: 'Mystery',
  science_fiction: 'Sci-Fi',
  horror: 'Horror',
  thriller: 'Thriller',
  adventure: 'Adventure',
  historical: 'Historical',
  contemporary: 'Contemporary',
  literary: 'Literary',
  young_adult: 'Young Adult',
  paranormal: 'Paranormal',
  humor: 'Humor',
  poetry: 'Poetry',
  short_stories: 'Short Stories',
};

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  fantasy: Sparkles,
  romance: Heart,
  mystery: KeyRound,
  science_fiction: Rocket,
  horror: Ghost,
  thriller: Zap,
  adventure: Swords,
  historical: Landmark,
  contemporary: Coffee,
  literary: BookOpen,
  young_adult: Backpack,
  paranormal: MoonStar,
  humor: Drama,
  poetry: Feather,
  short_stories: ScrollText,
};

export const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS).map((option) => ({
  ...option,
  icon: CATEGORY_ICONS[option.value],
}));
