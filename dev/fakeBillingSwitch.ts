// Separate from fakeBilling.ts, so that the end-to-end tests can import it without React Native.

export type FakeBillingSwitch = 'cancelled' | 'slow' | 'failing';

/** The AsyncStorage key of a `FakeBillingSwitch`. It overrides EXPO_PUBLIC_FAKE_BILLING. */
export const FAKE_BILLING_SWITCH_KEY = 'fakeBilling:switch';
