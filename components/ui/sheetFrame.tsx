import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { memo, useContext, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { useBlurHandler } from '@/hooks/ui/useBlurHandler';
import { useDelayedUnmount } from '@/hooks/ui/useDelayedUnmount';
import { colors } from '@/lib/theme/colors';

import { RegisterSheetContext } from './overlayHost';
import { IsInsideSheetContext } from './textInput';

const ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };
const MAX_WIDTH = 560;
const TOP_MARGIN = 32;
const BACKDROP_OPACITY = 0.6;
// The index runs from -1 (closed) to 0 (open), and rounding can leave it just below 0.
const MIN_OPEN_INDEX = -0.01;
// A drag has to be clearly vertical, so sliders and stars inside the sheet keep theirs.
const DRAG_ACTIVE_OFFSET_Y: [number, number] = [-8, 8];
const DRAG_FAIL_OFFSET_X: [number, number] = [-12, 12];

const backdropColorStyle = { backgroundColor: colors.shadow };

export type SheetFrameProps = {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Leaves the screen undimmed, for settings that apply live. */
  isBackdropClear?: boolean;
  /** When false, only the sheet's own buttons close it. */
  isDismissible?: boolean;
  children: ReactNode;
};

/** The behavior that every sheet shares. Screens use `Sheet` or `ListSheet`. */
export function SheetFrame({ children, ...props }: SheetFrameProps) {
  // The portal host renders open sheets as an array, so each needs a key of its own.
  const sheetKey = useId();
  const isMounted = useDelayedUnmount(props.isOpen, ANIMATION.duration);

  // A link or a toast's action can open another screen, which the sheet would otherwise cover.
  useBlurHandler(props.isOpen && props.isDismissible !== false, props.onClose);

  // Runs before the portal mounts the content, so a field in the sheet can still take focus.
  useEffect(() => {
    if (!props.isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [props.isOpen]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetOverlay key={sheetKey} {...props}>
        <SheetContent isOpen={props.isOpen}>{children}</SheetContent>
      </SheetOverlay>
    </Portal>
  );
}

// Keeps its last content while closing: callers usually clear the sheet's subject at once.
const SheetContent = memo(
  function SheetContent({ children }: Pick<SheetFrameProps, 'isOpen' | 'children'>) {
    return <IsInsideSheetContext value>{children}</IsInsideSheetContext>;
  },
  (_previous, next) => !next.isOpen,
);

function SheetOverlay({
  isOpen,
  onClose,
  title,
  isBackdropClear = false,
  isDismissible = true,
  children,
}: SheetFrameProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const registerSheet = useContext(RegisterSheetContext);
  const [hasEntered, setHasEntered] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const backdropOpacity = isBackdropClear ? 0 : BACKDROP_OPACITY;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, backdropOpacity], 'clamp'),
  }));

  // BottomSheet does not call onChange when a drag finishes the entry.
  useAnimatedReaction(
    () => animatedIndex.get() >= MIN_OPEN_INDEX,
    (isFullyOpen, wasFullyOpen) => {
      if (isFullyOpen && !wasFullyOpen) scheduleOnRN(setHasEntered, true);
    },
  );

  function requestClose() {
    if (isOpen && isDismissible) onClose();
  }

  useBackHandler(isOpen, requestClose);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return;
    }
    // Takes effect only when the sheet reopens during its exit; the first entry is automatic.
    sheetRef.current?.snapToIndex(0);
    return registerSheet();
  }, [isOpen, registerSheet]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropColorStyle, backdropStyle]} />
      {isDismissible && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top + TOP_MARGIN}
        enablePanDownToClose={isDismissible}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        activeOffsetY={DRAG_ACTIVE_OFFSET_Y}
        failOffsetX={DRAG_FAIL_OFFSET_X}
        keyboardBlurBehavior="restore"
        onClose={requestClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      >
        {children}
      </BottomSheet>
      {/* The second tap of a double tap would dismiss the sheet, or press a button that moves past. */}
      {!hasEntered && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function SheetHandle() {
  return (
    <View className="items-center pb-3.5 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-textTertiary" />
    </View>
  );
}
