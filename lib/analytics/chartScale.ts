const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The smallest round number of at least `maxValue` whose half, the middle gridline, is whole. */
export function getAxisMaximum(maxValue: number): number {
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const roundHalves = ROUND_STEPS.map((step) => step * magnitude);
  return 2 * Math.min(...roundHalves.filter((value) => value >= half && Number.isInteger(value)));
}

/** The index of the slot at `x`, when `slotCount` equal slots fill `width`. */
export function getSlotIndex(x: number, width: number, slotCount: number): number {
  return Math.min(slotCount - 1, Math.max(0, Math.floor((x / width) * slotCount)));
}
