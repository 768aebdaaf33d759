import { BillingError } from '@/lib/subscription/billingError';
import type { Billing } from '@/types/billing';

const rejectAsUnavailable = () => Promise.reject(new BillingError('unavailable'));

/** Grants nothing. Store billing plugs in by replacing this object; see docs/subscriptions.md. */
export const billing: Billing = {
  getPlan: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
