import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/schema.gen';
import { createSessionStore, type Session, type SessionActions } from '@/lib/session/sessionStore';

import { useServices } from './servicesProvider';

const SessionContext = createContext<{ session: Session; actions: SessionActions } | null>(null);

/** Refreshes the user and the token at start, on return to the foreground and on reconnection. */
function useSessionRefresh(actions: SessionActions) {
  useEffect(() => {
    function refreshSession() {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      // A failure leaves the stored session in use until the next attempt.
      void Promise.allSettled([actions.refreshUser(), actions.renewTokenIfDue()]);
    }

    void actions.restoreSession().then(refreshSession);
    const unsubscribers = [
      onlineManager.subscribe(refreshSession),
      focusManager.subscribe(refreshSession),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [actions]);
}

/** Renders its children once the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [{ store, actions }] = useState(() => createSessionStore(services));
  const session = useStore(store);
  const value = useMemo(() => session && { session, actions }, [session, actions]);
  useSessionRefresh(actions);

  return value && <SessionContext value={value}>{children}</SessionContext>;
}

function useSessionContext() {
  const value = use(SessionContext);
  if (!value) throw new Error('Session hooks must be called inside SessionProvider');
  return value;
}

export function useSession(): Session {
  return useSessionContext().session;
}

export function useSessionActions(): SessionActions {
  return useSessionContext().actions;
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useCurrentUser(): User {
  const { status, user } = useSession();
  if (!user) throw new Error(`useCurrentUser needs a signed-in session, but status is ${status}`);
  return user;
}
