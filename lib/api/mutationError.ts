import { getErrorMessage } from './errorMessage';
import { isUnreachableError } from './errors';
import { showToast } from '@/lib/toast';

/** Shows a toast, except for an unreachable server, which the query client reports with Retry. */
export function showMutationError(error: unknown): void {
  if (!isUnreachableError(error)) showToast(getErrorMessage(error), { tone: 'error' });
}
