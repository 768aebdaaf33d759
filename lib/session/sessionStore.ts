import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient, LONG_TIMEOUT_MS } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { SignInResult, User } from '@/lib/api/schema.gen';
import type { Services } from '@/types/services';

import { createSessionStorage, type StoredSession } from './sessionStorage';

export const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** The server continues a deletion after its request has ended, for less than this. */
export const MAX_DELETION_DURATION_MS = 15 * 60 * 1000;

export type SessionStatus = 'signed_out' | 'onboarding' | 'signed_in';
export type SessionEndReason =
  'signed_out' | 'expired' | 'under_minimum_age' | 'account_deleted' | 'deletion_unconfirmed';

export type Session = {
  status: SessionStatus;
  user: User | null;
  /** Sends this session's token only, so a late request never runs as the next account. */
  api: ApiClient;
  /** Why the previous session ended, while signed out. */
  endReason: SessionEndReason | null;
  /** The server has deleted the account. `useDeletedAccountWipe` then ends the session. */
  isAccountDeleted: boolean;
  /** A 401 followed an unanswered DELETE /me: the account is deleted, or only the session ended. */
  isDeletionUnconfirmed: boolean;
};

export type SessionActions = ReturnType<typeof createSessionStore>['actions'];

type ActiveSession = {
  stored: StoredSession;
  api: ApiClient;
  deletion: 'none' | 'in_flight' | 'confirmed' | 'unconfirmed';
};

/** Holds the current session, which is null until `restoreSession` has read the device. */
export function createSessionStore(services: Pick<Services, 'apiUrl' | 'secureStore'>) {
  const storage = createSessionStorage(services.secureStore);
  const anonymousApi = createApiClient({ baseUrl: services.apiUrl });
  const store = createStore<Session | null>(() => null);
  let active: ActiveSession | null = null;

  function publishState(endReason: SessionEndReason | null = null) {
    const user = active?.stored.user ?? null;
    const status = !active ? 'signed_out' : user ? 'signed_in' : 'onboarding';
    const api = active?.api ?? anonymousApi;
    const isAccountDeleted = active?.deletion === 'confirmed';
    const isDeletionUnconfirmed = active?.deletion === 'unconfirmed';
    store.setState({ status, user, api, endReason, isAccountDeleted, isDeletionUnconfirmed }, true);
  }

  function activateSession(stored: StoredSession) {
    const session: ActiveSession = {
      stored,
      api: createApiClient({
        baseUrl: services.apiUrl,
        getToken: () => session.stored.token,
        onUnauthenticated: () => handleUnauthenticated(session),
      }),
      deletion: 'none',
    };
    active = session;
    publishState();
  }

  function handleUnauthenticated(session: ActiveSession) {
    // Another request's 401 can arrive before the response that confirms the deletion.
    if (session !== active || session.deletion !== 'none') return;
    if (session.stored.deletionRequestedAt === undefined) void endSession('expired');
    else setDeletion(session, 'unconfirmed');
  }

  function setDeletion(session: ActiveSession, deletion: ActiveSession['deletion']) {
    session.deletion = deletion;
    if (session === active) publishState();
  }

  async function updateSession(session: ActiveSession | null, changes: Partial<StoredSession>) {
    if (!session || session !== active) return;
    session.stored = { ...session.stored, ...changes };
    publishState();
    await storage.write(session.stored);
  }

  /** Forgets the token on this device. The account's drafts stay for its next sign-in. */
  async function endSession(reason: SessionEndReason) {
    active = null;
    publishState(reason);
    await storage.clear();
  }

  /** Does not wait for the server: without a connection, the forgotten token just expires. */
  function signOut() {
    active?.api.delete('/auth/session').catch(() => undefined);
    return endSession('signed_out');
  }

  async function restoreSession() {
    // An unreadable keystore must lead to sign-in rather than keep the app from starting.
    const stored = await storage.read().catch(() => null);
    if (stored) activateSession(stored);
    else publishState();
  }

  async function startSession({ token, user }: SignInResult) {
    const stored = { token, user, tokenIssuedAt: Date.now() };
    await storage.write(stored);
    activateSession(stored);
  }

  function setUser(user: User) {
    return updateSession(active, { user });
  }

  async function refreshUser() {
    const session = active;
    if (!session) return;
    const { user: previousUser, deletionRequestedAt = Infinity } = session.stored;
    const isDeletionOverdue = Date.now() - deletionRequestedAt >= MAX_DELETION_DURATION_MS;
    const user = await session.api.get('/me');
    // The account still exists, so the server never received that deletion.
    if (isDeletionOverdue) await updateSession(session, { deletionRequestedAt: undefined });
    // A profile saved while the request was in flight is newer than this response.
    if (session.stored.user === previousUser) await updateSession(session, { user });
  }

  /** Only a successful response confirms it: an expired or revoked session gets the same 401. */
  async function deleteAccount() {
    const session = active;
    if (!session) return;
    // Detects a session that had already expired, whose account was therefore not deleted.
    await refreshUser();
    const { deletionRequestedAt } = session.stored;
    await updateSession(session, { deletionRequestedAt: Date.now() });
    setDeletion(session, 'in_flight');
    try {
      await session.api.delete('/me', { timeoutMs: LONG_TIMEOUT_MS });
      setDeletion(session, 'confirmed');
    } catch (error) {
      const code = error instanceof ApiError ? error.code : null;
      // The platform's HTTP client may have repeated a request that the server had carried out.
      const isUnconfirmed = code === 'unauthenticated';
      setDeletion(session, isUnconfirmed ? 'unconfirmed' : 'none');
      if (code !== null && !isUnconfirmed) await updateSession(session, { deletionRequestedAt });
      throw error;
    }
  }

  async function renewTokenIfDue() {
    const session = active;
    if (!session || Date.now() - session.stored.tokenIssuedAt < TOKEN_RENEWAL_INTERVAL_MS) return;
    const { token } = await session.api.post('/auth/session/renew');
    await updateSession(session, { token, tokenIssuedAt: Date.now() });
  }

  return {
    store,
    actions: {
      restoreSession,
      startSession,
      endSession,
      signOut,
      setUser,
      refreshUser,
      deleteAccount,
      renewTokenIfDue,
    },
  };
}
