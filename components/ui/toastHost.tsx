import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { colors } from '@/lib/theme/colors';
import { fonts } from '@/lib/theme/fonts';
import { radii, TOUCH_TARGET } from '@/lib/theme/metrics';

import { Icon } from './icon';

// Clears the tab bar, a footer button or the editor's toolbar.
const BOTTOM_BAR_CLEARANCE = 80;
const MAX_WIDTH = 480;
const MIN_MARGIN = 16;

const icons = {
  info: <Icon icon={Info} size={19} color="background" />,
  success: <Icon icon={CircleCheck} size={19} color="background" />,
  warning: <Icon icon={Clock} size={19} color="background" />,
  error: <Icon icon={CircleAlert} size={19} color="accentFill" />,
};

/** Draws the toasts that `showToast` requests, away from the buttons of a sheet and of Welcome. */
export function ToastHost({ hasOpenSheet }: { hasOpenSheet: boolean }) {
  const pathname = usePathname();
  const isAtTop = hasOpenSheet || pathname === '/welcome';
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_BAR_CLEARANCE;

  return (
    <Toaster
      position={isAtTop ? 'top-center' : 'bottom-center'}
      theme="light"
      offset={isAtTop ? insets.top + MIN_MARGIN : bottomOffset}
      visibleToasts={2}
      swipeToDismissDirection="left"
      icons={icons}
      toastOptions={{
        style: {
          backgroundColor: colors.textPrimary,
          borderRadius: radii.field,
          paddingVertical: 14,
          marginHorizontal: Math.max(MIN_MARGIN, (width - MAX_WIDTH) / 2),
        },
        toastContentStyle: { alignItems: 'center', gap: 12 },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center' },
        titleStyle: {
          flex: 1,
          minWidth: 0,
          color: colors.background,
          fontFamily: fonts.sans.regular,
          fontWeight: 'normal',
          fontSize: 14,
        },
        buttonsStyle: { marginTop: -12, marginBottom: -12, marginRight: -8 },
        actionButtonStyle: {
          minHeight: TOUCH_TARGET,
          justifyContent: 'center',
          borderWidth: 0,
          backgroundColor: 'transparent',
        },
        actionButtonTextStyle: {
          color: colors.accentFill,
          fontFamily: fonts.sans.semibold,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
