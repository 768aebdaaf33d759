import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

// `pending` reuses the library's warning variant; ToastHost gives it a clock icon.
const VARIANT_BY_TONE = {
  info: 'info',
  success: 'success',
  error: 'error',
  pending: 'warning',
} as const;

type ToastOptions = {
  tone?: keyof typeof VARIANT_BY_TONE;
  action?: { label: string; onPress: () => void };
};

/** Shows and announces `message`. A repeated message replaces its toast instead of stacking. */
export function showToast(message: string, { tone = 'info', action }: ToastOptions = {}): void {
  toast[VARIANT_BY_TONE[tone]](message, {
    id: message,
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    action: action && {
      label: action.label,
      onClick: () => {
        toast.dismiss(message);
        action.onPress();
      },
    },
  });
  AccessibilityInfo.announceForAccessibility(message);
}
