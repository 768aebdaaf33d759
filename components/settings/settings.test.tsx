import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccountStorage } from '@/lib/storage/accountStorage';
import { openAccountDatabase } from '@/lib/storage/database';
import { readingRecords } from '@/lib/storage/readingSchema';
import { buildDraft } from '@/lib/sync/buildDraft';
import { createFakeApi, createProblem, type FakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';
import { buildUser } from '@/test/users';

const PRO_UNTIL = '2999-01-10T12:00:00Z';
const REMINDER = /This doesn’t cancel Talewick Pro/;

async function confirmDeletion(typedText: string) {
  await pressButton('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), typedText);
  // Android's dialog shows its labels in capitals.
  fireEvent.press(screen.getByText(/^delete$/i));
}

async function renderWithDeviceData(user = buildUser()) {
  await createAccountStorage(user.id).write('note', 'private');
  const api = createFakeApi();
  api.on('get', '/me', user);
  return renderRoute('/settings', { api, user });
}

/** DELETE /me gets no response, and the retry finds that the session has ended. */
async function loseDeletionAndSession(api: FakeApi) {
  api.on('delete', '/me', () => {
    api.on('get', '/me', () => {
      throw createProblem('unauthenticated');
    });
    throw new TypeError('Network request failed');
  });
  await confirmDeletion('DELETE');
  fireEvent.press(await screen.findByText('Retry'));
  await screen.findByText('Continue with email');
}

describe('Settings', () => {
  it('summarizes the languages and the subscription', async () => {
    await renderRoute('/settings', {
      user: buildUser({ readingLanguages: ['en', 'es'], proUntil: PRO_UNTIL }),
    });

    expect(await screen.findByText('English, Español')).toBeOnTheScreen();
    expect(screen.getByText(/^Pro until \d+ January 2999$/)).toBeOnTheScreen();
  });

  it.each([
    ['user', 0],
    ['moderator', 1],
  ] as const)('for the role %s, shows %i Review queue rows', async (role, expectedCount) => {
    await renderRoute('/settings', { user: buildUser({ role }) });

    await screen.findByText('My Claims');

    expect(screen.queryAllByText('Review queue')).toHaveLength(expectedCount);
  });

  it('revokes the session and clears the device on sign-out', async () => {
    const { api } = await renderWithDeviceData();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    await screen.findByText('Continue with email');
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(api.getRequests('delete', '/auth/session')).toHaveLength(1);
  });

  it('keeps a reading position that is not in the write queue on sign-out', async () => {
    const user = buildUser();
    await renderWithDeviceData(user);
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    const { database } = openAccountDatabase(user.id);
    await database.insert(readingRecords).values({ workId: 'work', record: { isQueued: false } });

    await pressButton('Sign out');

    await screen.findByText('Continue with email');
    expect(await database.select().from(readingRecords)).toHaveLength(1);
  });
});

describe('Delete account', () => {
  it('does nothing until DELETE is typed', async () => {
    await renderRoute('/settings');

    await confirmDeletion('DELET');

    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
    expect(screen.queryByText('Deleting account…')).toBeNull();
  });

  it.each([
    [PRO_UNTIL, 1],
    ['2020-01-01T00:00:00Z', 0],
  ])('with Pro until %s, shows %i cancellation reminders', async (proUntil, expectedCount) => {
    await renderRoute('/settings', { user: buildUser({ proUntil }) });

    await pressButton('Delete account');

    await screen.findByText('Delete your account?');
    expect(screen.queryAllByText(REMINDER)).toHaveLength(expectedCount);
  });

  it('wipes the device once the server has deleted the account', async () => {
    const { api } = await renderWithDeviceData();
    api.on('delete', '/me');

    await confirmDeletion('DELETE');

    await screen.findByText('Your account has been deleted.');
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('says that an unanswered deletion is unconfirmed', async () => {
    const { api } = await renderWithDeviceData();

    await loseDeletionAndSession(api);

    expect(await screen.findByText(/couldn’t confirm that your account/)).toBeOnTheScreen();
  });

  it('wipes a fully synced device after an unconfirmed deletion', async () => {
    const { api } = await renderWithDeviceData();

    await loseDeletionAndSession(api);

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('keeps an unsynced draft after an unconfirmed deletion', async () => {
    const user = buildUser();
    const storage = createAccountStorage(user.id);
    const draft = buildDraft(
      { workId: 'work', chapterId: 'chapter', baseRevision: 1, creationOrder: 0 },
      { title: 'One', body: 'Only on this device.' },
    );
    await storage.write('draft/work/chapter', draft);
    const { api } = await renderWithDeviceData(user);
    api.on('put', '/chapters/{id}', () => {
      throw createProblem('service_unavailable');
    });

    await loseDeletionAndSession(api);

    expect(await storage.read('draft/work/chapter')).toMatchObject({ body: draft.body });
  });

  it('keeps the session and the device’s data when the server fails', async () => {
    const { api, getPathname } = await renderWithDeviceData();
    api.on('delete', '/me', () => {
      throw createProblem('service_unavailable');
    });

    await confirmDeletion('DELETE');

    await screen.findByText(/Talewick is unavailable/);
    expect(getPathname()).toBe('/settings');
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(/note$/));
  });
});

describe('Edit profile', () => {
  it('saves and closes', async () => {
    const user = buildUser();
    const { api, getPathname } = await renderRoute('/settings/profile', { user });
    api.on('patch', '/me', ({ body }) => ({ ...user, ...body }));
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'Coastal fantasy. ');

    await pressButton('Save');

    await waitFor(() => expect(getPathname()).not.toBe('/settings/profile'));
    expect(api.getRequests('patch', '/me')[0]?.body.bio).toBe('Coastal fantasy.');
  });

  it('names the limit of a long bio and keeps the text', async () => {
    await renderRoute('/settings/profile');
    const longBio = '雾'.repeat(501);
    fireEvent.changeText(await screen.findByLabelText('Bio'), longBio);

    await pressButton('Save');

    await screen.findByText('Use 500 characters or fewer.');
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue(longBio);
  });

  it('asks before discarding changes', async () => {
    await renderRoute('/settings/profile');
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'Unsaved');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('Reading languages', () => {
  it('requires at least one', async () => {
    await renderRoute('/settings/languages');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'English' }));

    expect(await screen.findByText('Choose at least one language.')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the operator from the server’s configuration', async () => {
    const api = createFakeApi();
    api.on('get', '/about', {
      operatorName: 'Wick Ltd',
      operatorAddress: '1 Quay',
      contactEmail: 'help@example.com',
    });

    await renderRoute('/settings/about', { api });

    expect(await screen.findByText('Wick Ltd')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write to help@example.com' })).toBeOnTheScreen();
  });
});
