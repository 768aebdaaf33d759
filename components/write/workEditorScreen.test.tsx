import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';

import { formatCalendarDate } from '@/lib/account/age';
import { holdDraftWrites } from '@/test/editorFixtures';
import { createProblem } from '@/test/fakeApi';
import { createFakeAuthoringServer, type FakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { acceptSocket } from '@/test/fakeSocket';
import { pressButton } from '@/test/press';
import { renderRoute, setOnline, type RenderOptions } from '@/test/render';
import { buildUser } from '@/test/users';

const RIGHTS_LABEL = /I hold the rights/;
const chapters = [{ title: 'Windfall' }, { title: 'Rootstock' }, { title: 'Blank', body: '' }];

async function openWork(
  fields: Parameters<FakeAuthoringServer['addWork']>[0] = {},
  options: RenderOptions = {},
) {
  const server = createFakeAuthoringServer();
  const { workId } = server.addWork({ chapters, ...fields });
  const app = await renderRoute(`/write/${workId}`, { api: server.api, ...options });
  await screen.findByLabelText('Title');
  return { server, app, workId, getServerWork: () => server.getWork(workId) };
}

async function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

describe('the form', () => {
  it('saves a field when it loses focus', async () => {
    const { getServerWork } = await openWork();

    enterText('Title', ' Ash ');

    await waitFor(() => expect(getServerWork().title).toBe('Ash'));
  });

  it('counts the title in code points', async () => {
    const { getServerWork } = await openWork();

    enterText('Title', '🌙'.repeat(120));

    await waitFor(() => expect(getServerWork().title).toBe('🌙'.repeat(120)));
  });

  it('keeps a summary over the limit in its field and names the limit', async () => {
    const { server } = await openWork();

    enterText('Summary', 'a'.repeat(2_001));

    expect(await screen.findByText('Keep the summary to 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('a'.repeat(2_001));
    expect(server.api.getRequests('patch', '/works/{id}')).toEqual([]);
  });

  it('does not save an empty title on a published work', async () => {
    const { server } = await openWork({ visibility: 'published' });

    enterText('Title', '');

    expect(await screen.findByText('Give your work a title.')).toBeOnTheScreen();
    expect(server.api.getRequests('patch', '/works/{id}')).toEqual([]);
  });

  it('saves several warnings as one change', async () => {
    const { server } = await openWork();

    await pressButton('Warnings, None');
    await toggleCheckbox(/Violence/);
    await toggleCheckbox(/Self-harm/);
    await pressButton('Done');

    await waitFor(() =>
      expect(server.api.getRequests('patch', '/works/{id}')).toMatchObject([
        { body: { warnings: ['violence', 'self_harm'] } },
      ]),
    );
  });

  it('shows a warning that another device adds while the sheet is open', async () => {
    const { getServerWork } = await openWork();
    await pressButton('Warnings, None');
    getServerWork().warnings = ['violence'];

    await acceptSocket();

    expect(
      await screen.findByRole('checkbox', { name: /Violence/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps another device’s warning when the sheet closes without a change', async () => {
    const { getServerWork } = await openWork();
    await pressButton('Warnings, None');
    getServerWork().warnings = ['violence'];
    await acceptSocket();
    await screen.findByLabelText('Warnings, Violence', { includeHiddenElements: true });

    await pressButton('Done');

    // Writes are sent in order, so a change of warnings would arrive before the title.
    await screen.findByLabelText('Title');
    enterText('Title', 'Ash');
    await waitFor(() => expect(getServerWork().title).toBe('Ash'));
    expect(getServerWork().warnings).toEqual(['violence']);
  });

  it('does not let a minor choose Mature', async () => {
    const birthDate = formatCalendarDate(subYears(new Date(), 17));
    await openWork({}, { user: buildUser({ birthDate }) });

    await pressButton(/^Content rating/);

    expect(await screen.findByRole('radio', { name: /Mature/ })).toBeDisabled();
  });
});

describe('chapters', () => {
  it('moves a chapter through its menu', async () => {
    const { server, workId } = await openWork();

    await pressButton('Options for Windfall');
    await pressButton('Move down');

    await waitFor(() => expect(server.listChapters(workId)[1]?.title).toBe('Windfall'));
  });

  it('marks a published chapter with changes as Edited', async () => {
    await openWork({ chapters: [{ published: true, publishedRevision: 1, revision: 2 }] });

    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it('shows what is missing instead of the rights confirmation', async () => {
    await openWork({ title: '', category: null });

    await pressButton('Publish');

    expect(await screen.findByText('Give your work a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.queryByText(RIGHTS_LABEL)).toBeNull();
  });

  it.each([
    ['ongoing', 'Publish 1 chapter'],
    ['complete', 'Publish 2 chapters'],
  ] as const)('preselects chapters with text for a work that is %s', async (completion, name) => {
    await openWork({ completion });

    await pressButton('Publish');

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('preselects a chapter whose text is still being saved', async () => {
    await openWork({ completion: 'complete' });
    await pressButton('Add chapter');
    fireEvent.changeText(await screen.findByLabelText('Chapter text'), 'Last words.');
    const releaseWrites = holdDraftWrites();
    await pressButton('Back');

    await pressButton('Publish');
    await waitFor(() => expect(screen.queryByLabelText('Chapter text')).toBeNull());
    releaseWrites();

    const publishButton = await screen.findByRole('button', { name: /^Publish \d/ });
    expect(publishButton).toHaveTextContent('Publish 3 chapters');
  });

  it('deselects a chapter that gets a conflict while the sheet is open', async () => {
    const { server, workId } = await openWork({ completion: 'complete' });
    await pressButton(/^Windfall/);
    const bodyInput = await screen.findByLabelText('Chapter text');
    await setOnline(false);
    fireEvent.changeText(bodyInput, 'Mine.');
    await pressButton('Back');
    await pressButton('Publish');
    await screen.findByRole('button', { name: 'Publish 2 chapters' });

    server.editChapter(server.listChapters(workId)[0]!.id, { body: 'Theirs.' });
    await setOnline(true);

    expect(await screen.findByRole('button', { name: 'Publish 1 chapter' })).toBeOnTheScreen();
  });

  it('says when readers will see a work with no chapter selected', async () => {
    await openWork();

    await pressButton('Publish');
    await toggleCheckbox('Windfall');

    expect(screen.getByText(/once a chapter is published/)).toBeOnTheScreen();
  });

  it('requires the rights confirmation', async () => {
    const { server } = await openWork();

    await pressButton('Publish');
    await pressButton('Publish 1 chapter');

    expect(screen.getByText('Confirm that you hold the rights.')).toBeOnTheScreen();
    expect(server.api.getRequests('post', '/works/{id}/publish')).toEqual([]);
  });

  it('includes a title that still has focus', async () => {
    const { getServerWork } = await openWork({ title: '' });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Ash');

    await pressButton('Publish');
    await toggleCheckbox(RIGHTS_LABEL);
    await pressButton('Publish 1 chapter');

    await screen.findByText('Your work is published.');
    expect(getServerWork()).toMatchObject({ title: 'Ash', visibility: 'published' });
  });

  it('counts the chapters that have to sync first', async () => {
    const { server } = await openWork();
    server.api.on('put', '/chapters/{id}', () => new Promise(() => {}));
    await pressButton('Add chapter');
    await screen.findByLabelText('Chapter text');
    await pressButton('Back');

    await pressButton('Publish');
    await toggleCheckbox(RIGHTS_LABEL);
    await pressButton('Publish 1 chapter');

    expect(await screen.findByText('Syncing your text first: 1 chapter left.')).toBeOnTheScreen();
  });

  it('keeps the choices and shows the error when it fails', async () => {
    const { server } = await openWork();
    const problem = createProblem('service_unavailable');
    server.api.on('post', '/works/{id}/publish', () => Promise.reject(problem));

    await pressButton('Publish');
    await toggleCheckbox(RIGHTS_LABEL);
    await pressButton('Publish 1 chapter');

    expect(await screen.findByText(/Talewick is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: RIGHTS_LABEL })).toBeChecked();
  });

  it('warns that unpublishing cancels schedules', async () => {
    const scheduledChapter = { scheduledAt: '2099-01-01T09:00:00Z', scheduledRevision: 1 };
    await openWork({ visibility: 'published', chapters: [scheduledChapter] });

    await pressButton('More');
    await pressButton('Unpublish');

    const sheet = within(await screen.findByLabelText('Unpublish this work?'));
    expect(sheet.getByText(/This cancels 1 scheduled release\./)).toBeOnTheScreen();
  });

  it('is not offered for a taken-down work', async () => {
    await openWork({ visibility: 'taken_down' });

    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });
});
