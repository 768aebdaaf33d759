import { showToast } from '@/lib/toast';

import { getRefusalMessage } from './errorMessage';

/** Shows a mutation's error, except an unreachable server, which already has a toast with Retry. */
export function showRefusalToast(error: unknown) {
  const message = getRefusalMessage(error);
  if (message) showToast(message, { tone: 'error' });
}
