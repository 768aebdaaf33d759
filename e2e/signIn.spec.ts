import { createEmail, createUniqueWord } from './support/backend';
import { expect, test } from './support/fixtures';
import { completeOnboarding, requestEmailCode, signInByEmail } from './support/signIn';

test('a new user signs up by email and stays signed in after a restart', async ({ app, page }) => {
  await app.open('/');
  await signInByEmail(page, createEmail());
  await completeOnboarding(page);
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();

  await app.restart();

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a 15-year-old is blocked with the age message and gets no profile', async ({
  app,
  page,
  backend,
}) => {
  const email = createEmail();
  const handle = createUniqueWord();
  await app.open('/');
  await signInByEmail(page, email);

  await completeOnboarding(page, { age: 15, handle });

  await expect(page.getByText('You must be 16 or older to use Talewick.')).toBeVisible();
  const { user, api } = await backend.createSession(email);
  expect(user).toBeNull();
  expect(await api.get('/handles/{handle}', { params: { path: { handle } } })).toEqual({
    available: true,
  });
});

test('an address in other letter case and a spaced code reach the same account', async ({
  app,
  page,
  backend,
}) => {
  const { email } = await backend.createUser();
  await app.open('/');
  await requestEmailCode(page, ` ${email.toUpperCase()} `);
  const code = await backend.getEmailCode(email);

  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider} signs in to an existing account`, async ({ app, page }) => {
    await app.open('/');

    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await page.getByRole('button', { name: 'Adult reader' }).click();

    await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  });
}

test('a link to a work opens after sign-up', async ({ app, page, backend }) => {
  const work = await backend.createWork(await backend.createUser());
  await app.open(`/work/${work.id}`);

  await signInByEmail(page, createEmail());
  await completeOnboarding(page);

  await expect(page.getByRole('heading', { name: work.title })).toBeVisible();
  await expect(page).toHaveURL(`/work/${work.id}`);
});

test('a revoked session returns to Welcome', async ({ app, page, backend }) => {
  const reader = await backend.createUser();
  await app.open('/settings', reader);

  await reader.api.delete('/auth/session');
  await app.restart('/settings');

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});
