import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/lib/cn';
import { SCREEN_PADDING } from '@/lib/theme/metrics';

import { Text } from './text';

const contentStyle = { paddingHorizontal: SCREEN_PADDING };

export type SheetHeadingProps = { title?: string; description?: string; isTitleCentered?: boolean };

export function SheetHeading({ title, description, isTitleCentered = false }: SheetHeadingProps) {
  if (title === undefined) return null;
  const alignment = cn(isTitleCentered && 'text-center');
  return (
    <View className="gap-1 pb-3">
      <Text variant="heading" className={alignment}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary" className={alignment}>
          {description}
        </Text>
      )}
    </View>
  );
}

type SheetLayoutProps = {
  footer?: ReactNode;
  renderScrollable: (contentContainerStyle: ViewStyle, endSpacer: ReactElement) => ReactNode;
};

/**
 * Fixes `footer` over the end of a scrollable. The sheet takes its height from the scrollable's
 * content, so that content ends with a spacer of the footer's height.
 */
export function SheetLayout({ footer, renderScrollable }: SheetLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom + 8, SCREEN_PADDING);

  return (
    <View className="flex-1">
      {renderScrollable(
        contentStyle,
        <View style={{ height: footer ? footerHeight : bottomPadding }} />,
      )}
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="absolute inset-x-0 bottom-0 gap-2 bg-surface px-5 pt-3"
          style={{ paddingBottom: bottomPadding }}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}
