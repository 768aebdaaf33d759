import NativeLinearGradient from 'react-native-linear-gradient';

import type { LinearGradientProps } from '@/types/services';

export function LinearGradient(props: LinearGradientProps) {
  return <NativeLinearGradient {...props} />;
}
