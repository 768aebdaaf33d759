import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildClaim } from '@/test/claims';
import { createFakeApi, createProblem } from '@/test/fakeApi';
import { runOnOpenSocket } from '@/test/fakeSocket';
import { buildSampleWork } from '@/test/library';
import { pressButton } from '@/test/press';
import { renderRoute, setOnline } from '@/test/render';

const DESCRIPTION = 'Chapters 2 and 3 are taken from my novella.';
const work = buildSampleWork();

/** Opens the form from My Claims, so that closing it shows the unsent reports. */
async function openReport(query = `workId=${work.id}&kind=copyright`) {
  const api = createFakeApi();
  api.on('get', '/works/{id}', work);
  api.on('get', '/me/claims', { items: [], nextPage: null });
  api.on('post', '/claims', buildClaim('open'));
  api.on('get', '/authors/{handle}', {
    ...work.author,
    bio: '',
    isBlocked: false,
    works: { items: [], nextPage: null },
  });
  const app = await renderRoute('/claims?role=claimant', { api });
  await screen.findByText('You haven’t reported anything.');
  act(() => router.push(`/report?${query}`));
  await screen.findByRole('button', { name: 'Send report' });
  return app;
}

function confirmStatements(statementCount = 2) {
  for (const checkbox of screen.getAllByRole('checkbox').slice(0, statementCount)) {
    fireEvent.press(checkbox);
  }
}

function fillCopyrightForm(statementCount?: number) {
  fireEvent.changeText(screen.getByLabelText('What was copied?'), DESCRIPTION);
  fireEvent.changeText(screen.getByLabelText('Original source'), 'example.org/novella');
  confirmStatements(statementCount);
}

async function queueReportOffline() {
  const app = await openReport();
  await setOnline(false);
  fillCopyrightForm();
  await pressButton('Send report');
  await screen.findByText('Waiting');
  return app;
}

function refuseWith(code: Parameters<typeof createProblem>[0]) {
  return () => {
    throw createProblem(code);
  };
}

async function sendRefusedReport() {
  const app = await openReport();
  app.api.on('post', '/claims', refuseWith('claim_already_open'));
  fillCopyrightForm();
  await pressButton('Send report');
  await screen.findByText('Not sent');
  return app;
}

describe('Report', () => {
  it('files a copyright claim and closes', async () => {
    const { api, getPathname } = await openReport();
    fillCopyrightForm();

    await pressButton('Send report');

    await screen.findByText('Report sent. A moderator will review it.');
    await waitFor(() => expect(getPathname()).toBe('/claims'));
    expect(api.getRequests('post', '/claims').map(({ body }) => body)).toEqual([
      {
        id: expect.any(String),
        workId: work.id,
        kind: 'copyright',
        description: DESCRIPTION,
        originalSource: 'example.org/novella',
        statementsConfirmed: true,
      },
    ]);
  });

  it('requires both statements', async () => {
    const { api } = await openReport();
    fillCopyrightForm(1);

    await pressButton('Send report');

    expect(await screen.findByText('Confirm this to send your report.')).toBeOnTheScreen();
    expect(api.getRequests('post', '/claims')).toEqual([]);
  });

  it('requires a reason and a description for another report', async () => {
    await openReport(`workId=${work.id}&kind=other`);

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 20 characters.')).toBeOnTheScreen();
  });

  it('reports an author by id', async () => {
    const { api } = await openReport(`handle=${work.author.handle}`);
    fireEvent.press(screen.getByRole('radio', { name: 'Spam' }));
    fireEvent.changeText(screen.getByLabelText('What’s wrong?'), DESCRIPTION);

    await pressButton('Send report');

    await waitFor(() => expect(api.getRequests('post', '/claims')).toHaveLength(1));
    const body = api.getRequests('post', '/claims')[0]?.body;
    expect(body).toMatchObject({ authorId: work.author.id, kind: 'spam' });
    expect(body).not.toHaveProperty('workId');
  });

  it('stores the report on the device before its first request', async () => {
    const { api } = await openReport();
    let storedItems: unknown;
    api.on('post', '/claims', async () => {
      storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      return buildClaim('open');
    });
    fillCopyrightForm();

    await pressButton('Send report');

    await screen.findByText('Report sent. A moderator will review it.');
    expect(JSON.stringify(storedItems)).toContain(DESCRIPTION);
  });

  it('keeps the text when the work becomes unavailable', async () => {
    const { api } = await openReport();
    fillCopyrightForm();
    api.on('get', '/works/{id}', refuseWith('not_found'));

    await runOnOpenSocket((socket) =>
      socket.deliverEvent({ type: 'work_unavailable', workId: work.id }),
    );

    await waitFor(() => expect(api.getRequests('get', '/works/{id}')).toHaveLength(2));
    expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });

  it('asks before leaving with typed text', async () => {
    const { getPathname } = await openReport();
    fillCopyrightForm();

    await pressButton('Back');

    expect(await screen.findByText('Leave without reporting?')).toBeOnTheScreen();
    expect(getPathname()).toBe('/report');
  });

  it('repeats a failed request from the queue under the same id', async () => {
    const { api } = await openReport();
    const handleRequest = jest.fn(() => buildClaim('open'));
    api.on('post', '/claims', handleRequest.mockImplementationOnce(refuseWith('internal_error')));
    fillCopyrightForm();

    await pressButton('Send report');

    await waitFor(() => expect(handleRequest).toHaveBeenCalledTimes(2));
    const [first, second] = api.getRequests('post', '/claims');
    expect(second?.body).toEqual(first?.body);
  });

  it('sends an offline report once after reconnecting', async () => {
    const { api } = await queueReportOffline();

    await setOnline(true);

    await waitFor(() => expect(screen.queryByText('Waiting')).toBeNull());
    expect(api.getRequests('post', '/claims')).toHaveLength(1);
  });
});

describe('A refused report', () => {
  it('stays in My Claims with its text and the refusal', async () => {
    await sendRefusedReport();

    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
    expect(screen.getByText(/^You’ve already reported this/)).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await sendRefusedReport();

    await pressButton('Discard');
    await pressButton('Discard report');

    expect(await screen.findByText('You haven’t reported anything.')).toBeOnTheScreen();
  });

  it('is replaced by its edited copy', async () => {
    const { api } = await sendRefusedReport();
    api.on('post', '/claims', buildClaim('open'));
    await pressButton('Edit');
    fireEvent.changeText(await screen.findByLabelText('Original source'), 'example.org/v2');
    confirmStatements();

    await pressButton('Send report');

    await screen.findByText('You haven’t reported anything.');
    await waitFor(() => expect(api.getRequests('post', '/claims')).toHaveLength(2));
    expect(api.getRequests('post', '/claims')[1]?.body).toMatchObject({
      workId: work.id,
      description: DESCRIPTION,
      originalSource: 'example.org/v2',
    });
  });
});
