import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { BillingError } from '@/lib/subscription/billingError';
import type { Billing, Purchase } from '@/types/billing';

import { FAKE_BILLING_SWITCH_KEY } from './fakeBillingSwitch';

const PRO_UNTIL = '2040-01-01T12:00:00Z';
const SUBSCRIPTION_ID_KEY = 'fakeBilling:subscriptionId';
const SLOW_DELAY_MS = 8_000;

/** Applies the switch `cancelled`, `slow` or `failing`, from storage or from the environment. */
async function applySwitch() {
  const activeSwitch =
    (await AsyncStorage.getItem(FAKE_BILLING_SWITCH_KEY)) ?? process.env.EXPO_PUBLIC_FAKE_BILLING;
  if (activeSwitch === 'cancelled') throw new BillingError('cancelled');
  if (activeSwitch === 'failing') throw new BillingError('failed');
  if (activeSwitch === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

/** The receipt has the form that the dev server's verifier accepts. */
function buildPurchase(subscriptionId: string): Purchase {
  return { proUntil: PRO_UNTIL, receipt: `fake-receipt:${subscriptionId}:${PRO_UNTIL}` };
}

export const fakeBilling: Billing = {
  async getPlan() {
    const hasPurchased = (await AsyncStorage.getItem(SUBSCRIPTION_ID_KEY)) !== null;
    const proUntil = hasPurchased ? PRO_UNTIL : null;
    return { name: 'Talewick Pro', price: '$29.99', period: 'year', proUntil };
  },

  async purchase() {
    await applySwitch();
    const subscriptionId = randomUUID();
    await AsyncStorage.setItem(SUBSCRIPTION_ID_KEY, subscriptionId);
    return buildPurchase(subscriptionId);
  },

  async restore() {
    await applySwitch();
    const subscriptionId = await AsyncStorage.getItem(SUBSCRIPTION_ID_KEY);
    if (subscriptionId === null) throw new BillingError('nothing_to_restore');
    return buildPurchase(subscriptionId);
  },
};
