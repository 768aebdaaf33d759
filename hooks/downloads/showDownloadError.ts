import { getErrorMessage } from '@/lib/api/errorMessage';
import { ApiError } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';

export function showDownloadError(error: unknown) {
  const message =
    error instanceof ApiError
      ? `Download stopped. ${getErrorMessage(error)}`
      : 'Downloads could not be updated. Check that your device has free space.';
  showToast(message, { tone: 'error' });
}
