import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { createFakeApi, createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute, setOnline } from '@/test/render';
import { buildUser } from '@/test/users';

const googleSignIn = { isAvailable: true, signIn: async () => ({ identityToken: 'token' }) };

function createSignInApi() {
  const api = createFakeApi();
  api.on('post', '/auth/google', { token: 'token', user: buildUser() });
  return api;
}

function signIn() {
  return pressButton('Continue with Google');
}

it.each([
  ['signed out', '/library', '/welcome', null],
  ['signed out', '/settings', '/welcome', null],
  ['without a profile', '/library', '/onboarding', 'onboarding'],
  ['signed in', '/', '/discover', buildUser()],
  ['signed in', '/welcome', '/discover', buildUser()],
] as const)('redirects a user who is %s from %s to %s', async (_name, path, expectedPath, user) => {
  const { getPathname } = await renderRoute(path, { user });

  await waitFor(() => expect(getPathname()).toBe(expectedPath));

  expect(router.canGoBack()).toBe(false);
});

it('shows the terms without a session', async () => {
  await renderRoute('/legal/terms', { user: null });

  expect(await screen.findByText('Your stories stay yours')).toBeOnTheScreen();
});

it('opens a link after sign-in, above the tabs', async () => {
  const options = { api: createSignInApi(), user: null, services: { googleSignIn } };
  const { getPathname } = await renderRoute('/author/marsh_light', options);

  await signIn();

  await waitFor(() => expect(getPathname()).toBe('/author/marsh_light'));
  expect(router.canGoBack()).toBe(true);
});

it('does not open the screen of an expired session for the next account', async () => {
  const api = createSignInApi();
  const options = { api, services: { googleSignIn } };
  const { getPathname } = await renderRoute('/settings/profile', options);
  api.on('get', '/handles/{handle}', () => {
    throw createProblem('unauthenticated');
  });
  fireEvent.changeText(await screen.findByLabelText('Handle'), 'another_handle');
  await screen.findByText(/Your session has ended/);

  await signIn();

  await waitFor(() => expect(getPathname()).toBe('/discover'));
});

it('explains an unknown link', async () => {
  await renderRoute('/no/such/page');

  expect(await screen.findByText('This page doesn’t exist.')).toBeOnTheScreen();
});

it('closes an open sheet when a link opens another screen', async () => {
  await renderRoute('/discover');
  await pressButton('Filters');
  await screen.findByText('Filter stories');

  act(() => router.push('/legal/terms'));

  await waitFor(() => expect(screen.queryByText('Filter stories')).toBeNull());
});

it('announces a lost connection once, however many screens are mounted', async () => {
  await renderRoute('/legal/terms');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await setOnline(false);

  expect(announce.mock.calls).toEqual([['You’re offline.']]);
});
