export const MAX_STARS = 5;
export const STAR_STEP = 0.5;

export function clampStars(stars: number): number {
  return Math.min(MAX_STARS, Math.max(STAR_STEP, stars));
}

/** The rating under a touch `offsetX` into a row of stars `rowWidth` wide. */
export function getStarsAtOffset(offsetX: number, rowWidth: number): number {
  const stepCount = Math.ceil((offsetX / rowWidth) * (MAX_STARS / STAR_STEP));
  return clampStars(stepCount * STAR_STEP);
}

/** "3.5 out of 5". */
export function formatStars(stars: number): string {
  return `${stars} out of ${MAX_STARS}`;
}
