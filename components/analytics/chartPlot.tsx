import { useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  buildAreaPath,
  buildBarPath,
  buildBarsPath,
  buildLinePath,
  getPoint,
  type Plot,
} from '@/lib/analytics/chartPaths';
import { colors } from '@/lib/theme/colors';

/** Space above and below the plot for the line's width and the selection's dot. */
export const PLOT_MARGIN = 8;
export const GRIDLINE_RATIOS = [0, 0.5, 1];

type ShapeProps = { plot: Plot; color: string; selectedIndex: number | null };

function LineShape({ plot, color, selectedIndex }: ShapeProps) {
  const gradientId = useId();
  const point = selectedIndex === null ? null : getPoint(plot, selectedIndex);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(plot)} fill={`url(#${gradientId})`} />
      <Path
        d={buildLinePath(plot)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {point && (
        <>
          <Line x1={point.x} x2={point.x} y2={plot.height} stroke={colors.borderStrong} />
          <Circle cx={point.x} cy={point.y} r={4.5} fill={colors.textPrimary} />
        </>
      )}
    </>
  );
}

function BarsShape({ plot, color, selectedIndex }: ShapeProps) {
  return (
    <>
      <Path d={buildBarsPath(plot)} fill={color} />
      {selectedIndex !== null && (
        <Path d={buildBarPath(plot, selectedIndex)} fill={colors.textPrimary} />
      )}
    </>
  );
}

export type ChartShape = 'line' | 'bars';

export function ChartPlot({ shape, ...props }: ShapeProps & { shape: ChartShape }) {
  const { width, height } = props.plot;
  return (
    <Svg width={width} height={height + 2 * PLOT_MARGIN}>
      <G transform={`translate(0 ${PLOT_MARGIN})`}>
        {GRIDLINE_RATIOS.map((ratio) => (
          <Line
            key={ratio}
            x2={width}
            y1={height * ratio}
            y2={height * ratio}
            stroke={colors.border}
          />
        ))}
        {shape === 'line' ? <LineShape {...props} /> : <BarsShape {...props} />}
      </G>
    </Svg>
  );
}
