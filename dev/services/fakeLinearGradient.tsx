import { Platform, View } from 'react-native';

import type { LinearGradientProps } from '@/types/services';

const STYLE_PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

/** Draws a CSS gradient, which both a browser and Expo Go support. */
export function FakeLinearGradient(props: LinearGradientProps) {
  const {
    colors,
    locations,
    start = { x: 0.5, y: 0 },
    end = { x: 0.5, y: 1 },
    style,
    children,
  } = props;
  const degrees = (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
  const stops = colors.map((color, index) => {
    const location = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${location * 100}%`;
  });
  const gradient = `linear-gradient(${degrees}deg, ${stops.join(', ')})`;

  return <View style={[style, { [STYLE_PROPERTY]: gradient }]}>{children}</View>;
}
