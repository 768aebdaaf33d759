import { buildWorkSummary } from '@/test/works';

import { backend } from '../support/backend';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const DIFFICULT_TITLES = [
  'An Account of the Seven Lighthouses, Their Keepers, and the Winter in Which Every One of Them Walked Quietly Out to Sea',
  '雨がやんだら、灯台の郵便局で最後の手紙を受け取ることにした。',
  'حارسة البئر والرسائل التي لم تصل إلى المدينة',
  'Donaudampfschifffahrtsgesellschaft',
  'WOMEN WHO WANDER HOME',
  'Шёпот мельницы',
  'Ash',
  'The Salt Cartographer',
];

defineScene('default-covers', async ({ app, page }) => {
  const items = DIFFICULT_TITLES.map((title, index) =>
    buildWorkSummary({ id: `work-${index}`, title }),
  );
  await app.stubResponse('/works', { items, nextPage: null });
  await app.open('/discover', await backend.createUser());
  await expect(page.getByTestId('cover').first()).toContainText('Account');
});
