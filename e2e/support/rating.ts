import type { Page } from '@playwright/test';

const STAR_ROW = { width: 280, height: 56 };

/** The point in the star row that selects `stars`: the middle of that half star. */
export function getStarPosition(stars: number) {
  return { x: ((stars - 0.25) / 5) * STAR_ROW.width, y: STAR_ROW.height / 2 };
}

export function getStarRow(page: Page) {
  return page.getByRole('slider', { name: 'Your rating' });
}

/** Opens the Rate sheet from Work Detail, taps `stars` and saves. */
export async function rateWork(page: Page, stars: number) {
  await page.getByRole('button', { name: /^Rate/ }).click();
  await getStarRow(page).click({ position: getStarPosition(stars) });
  await page.getByRole('button', { name: 'Save rating' }).click();
}
