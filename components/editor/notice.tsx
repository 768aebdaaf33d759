import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ProseColumn } from '@/components/prose/proseColumn';
import { Text } from '@/components/ui/text';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { PageLink } from './pageLink';

type NoticeProps = {
  message?: string;
  leading?: ReactNode;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  isAlert?: boolean;
};

/** A strip in the reader's colours with a message and the action that resolves it. */
export function Notice({ message, leading, action, isAlert = false }: NoticeProps) {
  const palette = useReaderPalette();

  // Native screen readers do not announce a view for its alert role.
  useEffect(() => {
    if (isAlert && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={{
        backgroundColor: isAlert ? palette.highlight : palette.page,
        borderColor: palette.divider,
        borderTopWidth: isAlert ? 0 : 1,
      }}
    >
      <ProseColumn className="min-h-11 flex-row items-center gap-2 pr-3">
        {leading}
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          variant="caption"
          className="flex-1 py-2"
          style={{ color: palette.text }}
        >
          {message}
        </Text>
        {action && <PageLink {...action} />}
      </ProseColumn>
    </View>
  );
}
