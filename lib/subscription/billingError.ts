import { UserFacingError } from '@/lib/api/errors';

const MESSAGES = {
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  failed: 'The store couldn’t complete the purchase. Please try again.',
  unavailable: 'The store isn’t available right now.',
  nothing_to_restore: 'We found no earlier purchase for this store account.',
  expired: 'Your earlier subscription has ended. Subscribe to start a new one.',
  not_activated:
    'Your purchase went through, but we couldn’t turn on Pro yet. Tap Restore purchase to finish.',
};

type BillingErrorReason = keyof typeof MESSAGES;

export class BillingError extends UserFacingError {
  readonly name = 'BillingError';
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
    this.reason = reason;
  }
}
