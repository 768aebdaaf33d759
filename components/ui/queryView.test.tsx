import { IsRestoringProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/render';

import { QueryView } from './queryView';
import { Text } from './text';

type Options = { data?: string; error?: Error; isOnline?: boolean; requiresConnection?: boolean };

async function renderQuery({ data, error, isOnline, requiresConnection }: Options) {
  const refetch = jest.fn();
  await renderWithProviders(
    <QueryView
      query={{ data, error, refetch }}
      skeleton={null}
      requiresConnection={requiresConnection}
    >
      {(text) => <Text>{text}</Text>}
    </QueryView>,
    { isOnline },
  );
  return refetch;
}

describe('QueryView', () => {
  it('announces loading', async () => {
    await renderQuery({});

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('mounts no skeleton while the persisted cache is being read', () => {
    render(
      <IsRestoringProvider value>
        <QueryView query={{ data: undefined, error: null, refetch: jest.fn() }} skeleton={null}>
          {() => null}
        </QueryView>
      </IsRestoringProvider>,
    );

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('retries a failed load', async () => {
    const refetch = await renderQuery({ error: new Error('failed') });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it.each<[string, Options]>([
    ['after an error', { error: new Error('failed') }],
    ['while offline', { isOnline: false }],
  ])('keeps cached data %s', async (_, options) => {
    await renderQuery({ data: 'Cached', ...options });

    expect(await screen.findByText('Cached')).toBeOnTheScreen();
  });

  it.each<[string, Options]>([
    ['nothing is cached', {}],
    ['the screen requires a connection', { data: 'Cached', requiresConnection: true }],
  ])('says that the device is offline when %s', async (_, options) => {
    await renderQuery({ isOnline: false, ...options });

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  });
});
