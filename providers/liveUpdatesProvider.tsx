import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { createEventHandler } from '@/lib/live/eventHandler';
import { createLiveSocket } from '@/lib/live/liveSocket';

import { useReading } from './readingProvider';
import { useApi, useSession, useSessionActions } from './sessionProvider';
import { useSync } from './syncProvider';

function LiveConnection() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { refreshUser } = useSessionActions();
  const { requestPull } = useSync();
  const { downloads } = useReading();

  useEffect(() => {
    const handler = createEventHandler({ api, queryClient, downloads, requestPull });
    const socket = createLiveSocket({
      api,
      onEvent: handler.handleEvent,
      // A 401 from this request signs the user out. The socket alone may just hold an old token.
      onUnauthenticated: () => void refreshUser().catch(() => {}),
    });

    function updateConnection() {
      if (onlineManager.isOnline() && focusManager.isFocused()) socket.connect();
      else socket.disconnect();
    }

    updateConnection();
    const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
    const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      socket.disconnect();
      handler.cancelPendingRefresh();
    };
  }, [api, queryClient, downloads, requestPull, refreshUser]);

  return null;
}

/** Keeps a socket open while a user is signed in, online and in the foreground. */
export function LiveUpdatesProvider({ children }: { children: ReactNode }) {
  const { user } = useSession();
  return (
    <>
      {user && <LiveConnection />}
      {children}
    </>
  );
}
