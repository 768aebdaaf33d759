import type { Config } from 'tailwindcss';

import { colors } from './lib/theme/colors';
import { radii } from './lib/theme/metrics';

const borderRadius = Object.fromEntries(
  Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
);

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.tsx', './dev/services/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset ships without types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, borderRadius } },
} satisfies Config;
