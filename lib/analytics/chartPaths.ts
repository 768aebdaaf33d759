const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.76;
const MAX_BAR_RADIUS = 4;
/** Keeps an empty bar visible on the baseline. */
const MIN_BAR_HEIGHT = 1.5;

/** The plot area. Each value has a slot of equal width, and `maximum` reaches the top. */
export type Plot = { values: number[]; maximum: number; width: number; height: number };

export function getPoint({ values, maximum, width, height }: Plot, index: number) {
  return {
    x: ((index + 0.5) * width) / values.length,
    y: height * (1 - (values[index] ?? 0) / maximum),
  };
}

export function buildLinePath(plot: Plot): string {
  const points = plot.values.map((_, index) => getPoint(plot, index));
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function buildAreaPath(plot: Plot): string {
  const lastX = getPoint(plot, plot.values.length - 1).x;
  return `${buildLinePath(plot)}L${lastX} ${plot.height}H${getPoint(plot, 0).x}Z`;
}

export function buildBarPath(plot: Plot, index: number): string {
  const { x, y } = getPoint(plot, index);
  const width = Math.min(MAX_BAR_WIDTH, (plot.width / plot.values.length) * BAR_WIDTH_RATIO);
  const height = Math.max(MIN_BAR_HEIGHT, plot.height - y);
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height);
  return (
    `M${x - width / 2} ${plot.height}v${radius - height}q0 ${-radius} ${radius} ${-radius}` +
    `h${width - 2 * radius}q${radius} 0 ${radius} ${radius}v${height - radius}Z`
  );
}

/** One path for all bars, so that thousands of them are still one native view. */
export function buildBarsPath(plot: Plot): string {
  return plot.values.map((_, index) => buildBarPath(plot, index)).join('');
}
