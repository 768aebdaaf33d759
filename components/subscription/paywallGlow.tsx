import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/lib/theme/colors';

export function PaywallGlow() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="glow" cx={50} cy={0} r={56} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#glow)" />
      </Svg>
    </View>
  );
}
