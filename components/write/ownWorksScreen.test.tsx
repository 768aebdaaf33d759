import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createProblem } from '@/test/fakeApi';
import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { pressButton } from '@/test/press';
import { renderRoute, setOnline } from '@/test/render';
import { buildUser } from '@/test/users';

it('lists a work with its counts and statuses', async () => {
  const server = createFakeAuthoringServer();
  server.addWork({ visibility: 'published', chapters: [{ body: 'One two.' }, { body: 'Three.' }] });

  await renderRoute('/write', { api: server.api });

  expect(await screen.findByText('2 chapters · 3 words')).toBeOnTheScreen();
  expect(screen.getByText('Published')).toBeOnTheScreen();
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

it('opens a new work while offline', async () => {
  const app = await renderRoute('/write', { api: createFakeAuthoringServer().api });
  await screen.findByText('Your first story starts here.');
  await setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: 'New work' }));

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  expect(app.getPathname()).toMatch(/^\/write\/[\da-f-]{36}$/);
});

it('leaves no work behind when New work is closed unchanged', async () => {
  await renderRoute('/write', { api: createFakeAuthoringServer().api });
  await screen.findByText('Your first story starts here.');
  await pressButton('New work');

  await pressButton('Back');

  expect(await screen.findByText('Your first story starts here.')).toBeOnTheScreen();
});

it('links a taken-down work to its claim, with the days left to appeal', async () => {
  const server = createFakeAuthoringServer();
  const appealDeadline = addHours(new Date(), 60).toISOString();
  server.addWork({ visibility: 'taken_down', takedown: { claimId: 'claim-1', appealDeadline } });
  const app = await renderRoute('/write', { api: server.api });

  fireEvent.press(await screen.findByText('3 days left'));

  expect(app.getPathname()).toBe('/claims/claim-1');
});

it('shows an error, not an empty list, when the first pull fails', async () => {
  const { api } = createFakeAuthoringServer();
  api.on('get', '/me/works', () => Promise.reject(createProblem('service_unavailable')));

  await renderRoute('/write', { api });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Your first story starts here.')).toBeNull();
});

describe('with an unreadable queued write', () => {
  const NOTICE = /1 change on this device can’t be synced/;

  async function renderWriteTab() {
    const user = buildUser();
    const key = `account/${user.id}/queue/1`;
    await AsyncStorage.setItem(key, '{');
    const server = createFakeAuthoringServer();
    server.addWork({ chapters: [{ body: 'One two.' }] });
    await renderRoute('/write', { api: server.api, user });
    return { key };
  }

  it('lists the works below a notice', async () => {
    await renderWriteTab();

    expect(await screen.findByText('1 chapter · 2 words')).toBeOnTheScreen();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('discards the write after a confirmation', async () => {
    const { key } = await renderWriteTab();
    await pressButton('Discard 1 change');

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
    expect(await AsyncStorage.getItem(key)).toBeNull();
  });
});
