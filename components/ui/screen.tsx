import { createContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { IsScrolledContext, SetIsScrolledContext } from '@/hooks/ui/useHeaderScroll';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { useIsOnline } from '@/providers/connectivity';

import { ContentColumn, IsWideScreenContext } from './contentColumn';
import { InsetOverrides } from './insetOverrides';
import { OfflineBanner } from './offlineBanner';

/** The footer's height above the keyboard, which a focused field has to clear. */
export const FooterHeightContext = createContext(0);

type ScreenProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isFooterRaised?: boolean;
  /** Uses the full width of a tablet, for grids and two panes. */
  isWide?: boolean;
  /** Drawn behind the header and the content. */
  backdrop?: ReactNode;
};

/** The frame of a screen: safe areas, the offline banner, a header, content and a footer. */
export function Screen({
  children,
  header,
  footer,
  isFooterRaised = false,
  isWide = false,
  backdrop,
}: ScreenProps) {
  const insets = useScreenInsets();
  const isOnline = useIsOnline();
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <IsWideScreenContext value={isWide}>
      <View className="flex-1 bg-background">
        {backdrop}
        {!isOnline && <OfflineBanner />}
        <InsetOverrides edge="top" isCovered={!isOnline}>
          <IsScrolledContext value={isScrolled}>
            {header ?? <View style={{ height: isOnline ? insets.top : 0 }} />}
          </IsScrolledContext>
        </InsetOverrides>
        <InsetOverrides edge="bottom" isCovered={Boolean(footer)}>
          <SetIsScrolledContext value={setIsScrolled}>
            <FooterHeightContext value={footer ? footerHeight : 0}>
              <ContentColumn style={{ flex: 1 }}>{children}</ContentColumn>
            </FooterHeightContext>
          </SetIsScrolledContext>
        </InsetOverrides>
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              className={isFooterRaised ? 'bg-surface' : 'bg-background'}
              style={{ paddingBottom: insets.bottom }}
            >
              <ContentColumn onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
                <View className="gap-2 px-5 py-3">{footer}</View>
              </ContentColumn>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </IsWideScreenContext>
  );
}
