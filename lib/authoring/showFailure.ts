import { getErrorMessage } from '@/lib/api/errorMessage';
import { showToast } from '@/lib/toast';

/** Reports a failed change that has no field or sheet to show its error in. */
export function showFailure(error: unknown) {
  showToast(getErrorMessage(error), { tone: 'error' });
}
