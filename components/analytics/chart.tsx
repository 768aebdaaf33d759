import { useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { getAxisMaximum, getSlotIndex } from '@/lib/analytics/chartScale';
import { cn } from '@/lib/cn';
import { formatNumber } from '@/lib/format/numbers';
import { colors, type ColorName } from '@/lib/theme/colors';

import { ChartPlot, type ChartShape, GRIDLINE_RATIOS, PLOT_MARGIN } from './chartPlot';

const PLOT_HEIGHT = 116;
/** A shorter horizontal movement leaves the touch to the screen's vertical scroll. */
const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ChartProps = {
  /** Names the chart for a screen reader, which then steps through its values. */
  label: string;
  shape: ChartShape;
  color: ColorName;
  values: number[];
  /** One label for each value, or two for the first and the last. */
  axisLabels: string[];
  describeValue: (index: number) => string;
  /** Shown under the chart until a value is selected. */
  summary: string;
};

function AxisLabel({ text, className }: { text: string; className?: string }) {
  return (
    <Text variant="micro" color="textTertiary" allowFontScaling={false} className={className}>
      {text}
    </Text>
  );
}

/** A chart with axes, on which a tap, a drag or a screen reader's swipe selects one value. */
export function Chart({
  label,
  shape,
  color,
  values,
  axisLabels,
  describeValue,
  summary,
}: ChartProps) {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const maximum = getAxisMaximum(Math.max(...values));
  const caption = selectedIndex === null ? summary : describeValue(selectedIndex);
  const hasLabelPerValue = axisLabels.length === values.length;

  const selectAt = ({ x }: { x: number }) =>
    setSelectedIndex(getSlotIndex(x, width, values.length));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onEnd(selectAt),
  );

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = (selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    setSelectedIndex(Math.min(values.length - 1, Math.max(0, nextIndex)));
  }

  return (
    <View className="gap-2">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={values.length - 1}
        aria-valuenow={selectedIndex ?? 0}
        aria-valuetext={caption}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustSelection}
        className="flex-row items-start gap-2"
      >
        <View className="justify-between" style={{ height: PLOT_HEIGHT + 2 * PLOT_MARGIN }}>
          {GRIDLINE_RATIOS.map((ratio) => (
            <AxisLabel key={ratio} text={formatNumber(maximum * (1 - ratio))} />
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false}>
              <ChartPlot
                shape={shape}
                color={colors[color]}
                plot={{ values, maximum, width, height: PLOT_HEIGHT }}
                selectedIndex={selectedIndex}
              />
            </View>
          </GestureDetector>
          <View className="flex-row justify-between">
            {axisLabels.map((text, index) => (
              <AxisLabel
                key={index}
                text={text}
                className={cn(hasLabelPerValue && 'flex-1 text-center')}
              />
            ))}
          </View>
        </View>
      </View>
      <Text variant="caption" color={selectedIndex === null ? 'textSecondary' : 'textPrimary'}>
        {caption}
      </Text>
    </View>
  );
}
