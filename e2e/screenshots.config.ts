import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = {
  'small-phone': { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 834, height: 1194 },
  'tablet-landscape': { width: 1194, height: 834 },
};

export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenes.ts',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
