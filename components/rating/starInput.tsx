import Star from 'lucide-react-native/icons/star';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { playSelectionHaptic } from '@/lib/haptics';
import {
  clampStars,
  formatStars,
  getStarsAtOffset,
  MAX_STARS,
  STAR_STEP,
} from '@/lib/rating/stars';

const STAR_SIZE = 48;
const CELL_WIDTH = 56;
const ROW_WIDTH = CELL_WIDTH * MAX_STARS;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type StarInputProps = { stars: number | null; onChange: (stars: number) => void };

/** Ten half-star steps, chosen by a tap, a drag or a screen reader's adjust gesture. */
export function StarInput({ stars, onChange }: StarInputProps) {
  const currentStars = stars ?? 0;

  function selectStars(nextStars: number) {
    if (nextStars === stars) return;
    playSelectionHaptic();
    onChange(nextStars);
  }

  function handleTouch({ x }: { x: number }) {
    selectStars(getStarsAtOffset(x, ROW_WIDTH));
  }

  function handleAdjust({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? STAR_STEP : -STAR_STEP;
    selectStars(clampStars(currentStars + step));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Your rating"
        aria-valuemin={0}
        // Native accessibility values are integers, so they count half stars.
        aria-valuemax={MAX_STARS / STAR_STEP}
        aria-valuenow={currentStars / STAR_STEP}
        aria-valuetext={stars === null ? 'Not rated' : formatStars(stars)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAdjust}
        collapsable={false}
        className="flex-row self-center py-1"
      >
        {Array.from({ length: MAX_STARS }, (_, index) => (
          <StarCell key={index} filledShare={Math.min(1, Math.max(0, currentStars - index))} />
        ))}
      </View>
    </GestureDetector>
  );
}

function StarCell({ filledShare }: { filledShare: number }) {
  return (
    <View style={{ marginHorizontal: (CELL_WIDTH - STAR_SIZE) / 2, pointerEvents: 'none' }}>
      <Icon icon={Star} size={STAR_SIZE} color={filledShare > 0 ? 'warning' : 'textTertiary'} />
      <View className="absolute overflow-hidden" style={{ width: STAR_SIZE * filledShare }}>
        <View style={{ width: STAR_SIZE }}>
          <Icon icon={Star} size={STAR_SIZE} color="warning" isFilled />
        </View>
      </View>
    </View>
  );
}
