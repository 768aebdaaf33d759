import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

defineScene('welcome', async ({ app, page }) => {
  await app.open('/');
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
