import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useUnsyncedCount } from '@/hooks/sync/useUnsyncedCount';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { formatCount } from '@/lib/format/numbers';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';

/** Extends under the status bar. `Screen` renders it while the device is offline. */
export function OfflineBanner() {
  const insets = useScreenInsets();
  const unsyncedCount = useUnsyncedCount();

  return (
    <View className="bg-infoFill" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center justify-center gap-2 px-5 py-1.5">
        <Icon icon={WifiOff} size={14} color="onAccent" />
        <Text
          variant="caption"
          weight="semibold"
          color="onAccent"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {unsyncedCount > 0
            ? `Offline · ${formatCount(unsyncedCount, 'change')} waiting`
            : 'Offline'}
        </Text>
      </View>
    </View>
  );
}
