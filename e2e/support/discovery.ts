import type { Page } from '@playwright/test';

/** Locates the card or row of a work. */
export function getWorkButton(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, by` });
}

export function typeSearch(page: Page, text: string) {
  return page.getByRole('searchbox').fill(text);
}
