import type { ReactNode } from 'react';

import { Header } from '@/components/ui/header';
import { RefusedState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/providers/sessionProvider';

/** Keeps a link from opening a moderation screen for other users. The server checks the role too. */
export function ModeratorGuard({ children }: { children: ReactNode }) {
  const { role } = useCurrentUser();
  if (role === 'moderator') return children;
  return (
    <Screen header={<Header />}>
      <RefusedState reason="forbidden" />
    </Screen>
  );
}
