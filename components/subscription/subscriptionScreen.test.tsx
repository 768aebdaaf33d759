import { fireEvent, screen } from '@testing-library/react-native';

import type { Subscription } from '@/lib/api/schema.gen';
import { BillingError } from '@/lib/subscription/billingError';
import { createFakeApi, createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderWithProviders } from '@/test/render';
import type { Billing } from '@/types/billing';

import { SubscriptionScreen } from './subscriptionScreen';

const PURCHASE = { proUntil: '2200-01-01T12:00:00Z', receipt: 'receipt' };

async function renderPaywall(
  overrides: Partial<Billing> = {},
  verifyReceipt = (): Subscription => ({ proUntil: '2100-01-01T12:00:00Z' }),
) {
  const api = createFakeApi();
  api.on('post', '/subscription/verify', verifyReceipt);
  const billing: Billing = {
    getPlan: async () => ({ name: 'Pro', price: '€25', period: 'year', proUntil: null }),
    purchase: async () => PURCHASE,
    restore: async () => PURCHASE,
    ...overrides,
  };
  await renderWithProviders(<SubscriptionScreen />, { api, services: { billing } });
  await screen.findByText('€25 / year');
}

it.each(['Subscribe', 'Restore purchase'])('shows the server’s date after %s', async (name) => {
  await renderPaywall();

  await pressButton(name);

  expect(await screen.findByText('Until 1 January 2100')).toBeOnTheScreen();
});

it.each(['cancelled', 'failed'] as const)('explains a purchase that %s', async (reason) => {
  const error = new BillingError(reason);
  await renderPaywall({ purchase: () => Promise.reject(error) });

  await pressButton('Subscribe');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

it('ignores a second press while the store is slow', async () => {
  const purchase = jest.fn(() => new Promise<never>(() => undefined));
  await renderPaywall({ purchase });

  await pressButton('Subscribe');
  await screen.findByText(/Waiting for the store/);
  fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));

  expect(purchase).toHaveBeenCalledTimes(1);
});

it('offers Restore instead of a second purchase when the receipt could not be verified', async () => {
  await renderPaywall({}, () => {
    throw createProblem('service_unavailable');
  });

  await pressButton('Subscribe');

  expect(await screen.findByText(/Tap Restore purchase to finish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('sells nothing with the production billing', async () => {
  await renderWithProviders(<SubscriptionScreen />);

  expect(await screen.findByText('The store isn’t available right now.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});
