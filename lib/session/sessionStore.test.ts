import AsyncStorage from '@react-native-async-storage/async-storage';

import type { User } from '@/lib/api/schema.gen';
import { secureStore } from '@/platform/secureStore';
import { createFakeApi, createProblem, FAKE_API_URL, type FakeApi } from '@/test/fakeApi';
import { buildUser } from '@/test/users';

import {
  createSessionStore,
  MAX_DELETION_DURATION_MS,
  TOKEN_RENEWAL_INTERVAL_MS,
} from './sessionStore';
import { SESSION_RECORD_KEY } from './storageKeys';

async function startApp(services = { apiUrl: FAKE_API_URL, secureStore }) {
  const { store, actions } = createSessionStore(services);
  await actions.restoreSession();
  return { ...actions, getSession: () => store.getState()! };
}

async function startSignedIn() {
  const api = createFakeApi();
  api.install();
  const user = buildUser();
  const app = await startApp();
  await app.startSession({ token: 'first-token', user });
  return { api, app, user };
}

function rejectToken(): never {
  throw createProblem('unauthenticated');
}

afterEach(() => jest.restoreAllMocks());

it('restores the user without a connection', async () => {
  const { api, user } = await startSignedIn();
  api.setReachable(false);

  const restartedApp = await startApp();

  expect(restartedApp.getSession()).toMatchObject({ status: 'signed_in', user });
});

it('keeps the token out of AsyncStorage', async () => {
  await startSignedIn();

  expect(await AsyncStorage.getItem(SESSION_RECORD_KEY)).not.toContain('first-token');
});

it('ignores a token that outlived an uninstall', async () => {
  await startSignedIn();
  await AsyncStorage.clear();

  const reinstalledApp = await startApp();

  expect(reinstalledApp.getSession().status).toBe('signed_out');
});

it('starts signed out when the secure store cannot be read', async () => {
  await startSignedIn();
  const brokenStore = {
    ...secureStore,
    getItem: () => Promise.reject(new Error('Keystore failed')),
  };

  const restartedApp = await startApp({ apiUrl: FAKE_API_URL, secureStore: brokenStore });

  expect(restartedApp.getSession().status).toBe('signed_out');
});

it('signs out when the server rejects the token', async () => {
  const { api, app } = await startSignedIn();
  api.on('get', '/me', rejectToken);

  await expect(app.refreshUser()).rejects.toMatchObject({ status: 401 });

  expect(app.getSession()).toMatchObject({ status: 'signed_out', endReason: 'expired' });
});

it('never gives an ended session’s client the next account’s token', async () => {
  const { app } = await startSignedIn();
  const firstClient = app.getSession().api;
  await app.signOut();

  await app.startSession({ token: 'second-token', user: buildUser() });

  expect(firstClient.getAuthHeaders()).toEqual({ Authorization: 'Bearer first-token' });
});

it('keeps the next account signed in when an ended session gets a late 401', async () => {
  const { api, app } = await startSignedIn();
  const firstClient = app.getSession().api;
  await app.signOut();
  await app.startSession({ token: 'second-token', user: buildUser() });
  api.on('get', '/me', rejectToken);

  await expect(firstClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(app.getSession().status).toBe('signed_in');
});

it('signs out for good without a connection', async () => {
  const { api, app } = await startSignedIn();
  api.setReachable(false);

  await app.signOut();

  expect((await startApp()).getSession().status).toBe('signed_out');
});

it('does not renew a recent token', async () => {
  const { api, app } = await startSignedIn();

  await app.renewTokenIfDue();

  expect(api.getRequests('post', '/auth/session/renew')).toEqual([]);
});

it('renews and stores a token that is a day old', async () => {
  const { api, app } = await startSignedIn();
  api.on('post', '/auth/session/renew', { token: 'renewed-token' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TOKEN_RENEWAL_INTERVAL_MS);

  await app.renewTokenIfDue();

  expect((await startApp()).getSession().api.getAuthHeaders()).toEqual({
    Authorization: 'Bearer renewed-token',
  });
});

it('keeps a profile saved while a refresh was in flight', async () => {
  const { api, app, user } = await startSignedIn();
  api.on('get', '/me', async (): Promise<User> => {
    await app.setUser({ ...user, displayName: 'Renamed' });
    return user;
  });

  await app.refreshUser();

  expect(app.getSession().user?.displayName).toBe('Renamed');
});

describe('deleteAccount', () => {
  function loseResponse(): never {
    throw new TypeError('Network request failed');
  }

  async function failDeletion(handleDeletion: () => never) {
    const { api, app, user } = await startSignedIn();
    api.on('get', '/me', user);
    api.on('delete', '/me', handleDeletion);
    await expect(app.deleteAccount()).rejects.toThrow();
    return { api, app };
  }

  async function restartWithRejectedToken(api: FakeApi) {
    api.on('get', '/me', rejectToken);
    const app = await startApp();
    await expect(app.refreshUser()).rejects.toMatchObject({ status: 401 });
    return app.getSession();
  }

  it('does not take a 401 after a lost response as confirmation', async () => {
    const { api } = await failDeletion(loseResponse);

    expect(await restartWithRejectedToken(api)).toMatchObject({
      isAccountDeleted: false,
      isDeletionUnconfirmed: true,
    });
  });

  it('does not take a 401 response to the deletion as confirmation', async () => {
    const { app } = await failDeletion(rejectToken);

    expect(app.getSession()).toMatchObject({
      isAccountDeleted: false,
      isDeletionUnconfirmed: true,
    });
  });

  it('waits for the confirmation when another request gets its 401 first', async () => {
    const { api, app, user } = await startSignedIn();
    api.on('get', '/me', user);
    api.on('delete', '/me', async () => {
      api.on('get', '/me', rejectToken);
      await app.refreshUser().catch(() => {});
    });

    await app.deleteAccount();

    expect(app.getSession()).toMatchObject({
      isAccountDeleted: true,
      isDeletionUnconfirmed: false,
    });
  });

  it('keeps waiting while the server may still be deleting', async () => {
    const { api, app } = await failDeletion(loseResponse);

    await app.refreshUser();

    expect(await restartWithRejectedToken(api)).toMatchObject({ isDeletionUnconfirmed: true });
  });

  it('forgets a request that the account has outlived', async () => {
    const { api, app } = await failDeletion(loseResponse);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MAX_DELETION_DURATION_MS);

    await app.refreshUser();

    expect(await restartWithRejectedToken(api)).toMatchObject({ endReason: 'expired' });
  });

  it('forgets a request that the server answered with an error', async () => {
    const { api } = await failDeletion(() => {
      throw createProblem('internal_error');
    });

    expect(await restartWithRejectedToken(api)).toMatchObject({ endReason: 'expired' });
  });

  it('does not take an already expired session for a deleted account', async () => {
    const { api, app } = await startSignedIn();
    api.on('get', '/me', rejectToken);

    await expect(app.deleteAccount()).rejects.toMatchObject({ status: 401 });

    expect(app.getSession()).toMatchObject({ endReason: 'expired', isAccountDeleted: false });
  });
});
