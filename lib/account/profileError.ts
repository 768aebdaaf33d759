import type { FieldError } from 'react-hook-form';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { showRefusalToast } from '@/lib/api/errorToast';
import { hasErrorCode } from '@/lib/api/errors';

type SetHandleError = (name: 'handle', error: FieldError) => void;

/** Shows a taken handle beside its field, and any other refusal as a toast. */
export function showProfileError(error: unknown, setError: SetHandleError) {
  if (hasErrorCode(error, 'handle_taken')) {
    setError('handle', { type: 'server', message: getErrorMessage(error) });
  } else {
    showRefusalToast(error);
  }
}
