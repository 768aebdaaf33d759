import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Analytics } from '@/lib/api/schema.gen';
import { buildAnalytics, buildChapterReads } from '@/test/analytics';
import { createFakeApi, createProblem } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';
import { buildUser } from '@/test/users';

import { AnalyticsScreen } from './analyticsScreen';

const PAYWALL_TITLE = /See how your/;

function renderAnalytics(getReport: () => Analytics, proUntil = '2100-01-01T00:00:00Z') {
  const api = createFakeApi();
  api.on('get', '/me/analytics', getReport);
  return renderWithProviders(<AnalyticsScreen />, { api, user: buildUser({ proUntil }) });
}

it('shows the paywall after Pro has lapsed', async () => {
  await renderAnalytics(() => buildAnalytics([1]), '2020-01-01T12:00:00Z');

  expect(await screen.findByText(/Pro ended on 1 January 2020/)).toBeOnTheScreen();
});

it('shows the paywall when the server refuses a subscription that the device holds active', async () => {
  await renderAnalytics(() => {
    throw createProblem('subscription_required');
  });

  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('requests the chosen period', async () => {
  const { api } = await renderAnalytics(() => buildAnalytics([1]));

  fireEvent.press(await screen.findByRole('radio', { name: '90 days' }));

  await waitFor(() => expect(api.getRequests('get', '/me/analytics')).toHaveLength(2));
  expect(String(api.getRequests('get', '/me/analytics')[1]?.query.windowDays)).toBe('90');
});

it('compares the reads with the previous period', async () => {
  await renderAnalytics(() => buildAnalytics([4, 8], { previousReadCount: 10 }));

  expect(await screen.findByText('+20% on the 2 days before')).toBeOnTheScreen();
});

it('names the period’s first and last day', async () => {
  await renderAnalytics(() => buildAnalytics([0, 0]));

  expect(await screen.findByText('Reads · 1 Mar 2020 – 2 Mar 2020')).toBeOnTheScreen();
});

it('lets a screen reader step through the days', async () => {
  await renderAnalytics(() => buildAnalytics([4, 8]));
  const chart = await screen.findByLabelText(/Reads per day/);

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: '4 reads on 1 Mar 2020' });
});

it('names the chapter after which most readers stop', async () => {
  const chapters = [
    buildChapterReads('Windfall', 50),
    buildChapterReads('Rootstock', 45),
    buildChapterReads('The Dry Year', 10),
  ];

  await renderAnalytics(() => buildAnalytics([1], { chapters }));

  expect(await screen.findByText('The biggest drop comes after “Rootstock”.')).toBeOnTheScreen();
});

it('explains a period without reads instead of drawing a chart', async () => {
  await renderAnalytics(() => buildAnalytics([0, 0]));

  expect(await screen.findByText('No reads in the last 2 days.')).toBeOnTheScreen();
});
