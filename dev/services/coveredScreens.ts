const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * Keeps a screen laid out while another covers it, as a phone does. In a browser the stack sets
 * `display: none`, under which FlashList measures every row as empty and loses its scroll offset.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
