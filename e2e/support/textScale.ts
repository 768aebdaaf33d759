import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/** Runs in the page. */
function scaleTextElements(fontScale: number) {
  // React Native for Web leaves the two props out of the DOM, so they are read from React's tree.
  function getMaxScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function hasText(element: HTMLElement): boolean {
    if (element.matches('input, textarea')) return true;
    const hasOwnText = Array.from(element.childNodes).some((node) => node instanceof Text);
    return hasOwnText || element.querySelector(':scope > span') !== null;
  }

  // Nested text inherits its size, so every size is read before any is written.
  const measurements = Array.from(document.body.querySelectorAll<HTMLElement>('*'))
    .filter(hasText)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxScale(element)) };
    });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/**
 * Enlarges the text on screen as a phone's text size setting does. A browser has no such setting,
 * so the app's own `fontScale` stays 1.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate(scaleTextElements, fontScale);
}
