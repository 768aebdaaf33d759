import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createServedWork, openEditor, typeBody } from '@/test/editorFixtures';
import { createProblem } from '@/test/fakeApi';
import { acceptSocket } from '@/test/fakeSocket';
import { pressButton } from '@/test/press';

const PUBLISHED = { published: true, publishedRevision: 1 };
const SCHEDULED_AT = '2099-01-04T09:00:00Z';

const getToggle = () => screen.getByLabelText('Publish chapter', { includeHiddenElements: true });

describe('publishing from the editor', () => {
  it('asks before publishing', async () => {
    const served = createServedWork();
    await openEditor(served);

    fireEvent.press(getToggle());

    expect(await screen.findByText('Publish this chapter?')).toBeOnTheScreen();
    expect(getToggle()).not.toBeChecked();
    expect(served.api.getRequests('post', '/chapters/{id}/publish')).toEqual([]);
  });

  it('publishes the text that was typed just before', async () => {
    const served = createServedWork();
    await openEditor(served);
    typeBody('It rained.');

    fireEvent.press(getToggle());
    await pressButton('Publish');

    await waitFor(() => expect(getToggle()).toBeChecked());
    expect(served.chapter).toMatchObject({ body: 'It rained.', publishedRevision: 2 });
  });

  it('unpublishes after a confirmation', async () => {
    const served = createServedWork({ chapters: [PUBLISHED] });
    served.api.on('post', '/chapters/{id}/unpublish', () => {
      served.chapter.published = false;
      return served.describeWork();
    });
    await openEditor(served);

    fireEvent.press(getToggle());
    await pressButton('Unpublish');

    await waitFor(() => expect(getToggle()).not.toBeChecked());
  });

  it('explains why an empty chapter is refused', async () => {
    const served = createServedWork({ chapters: [{ body: '' }] });
    served.api.on('post', '/chapters/{id}/publish', () => {
      throw createProblem('validation_failed', {
        fieldErrors: [{ field: 'chapters', code: 'chapter_empty', message: 'body is empty' }],
      });
    });
    await openEditor(served);

    fireEvent.press(getToggle());
    await pressButton('Publish');

    expect(await screen.findByText(/needs some text/)).toBeOnTheScreen();
  });

  it('offers Publish changes once a published chapter is edited', async () => {
    await openEditor(createServedWork({ chapters: [PUBLISHED] }));
    expect(screen.queryByRole('button', { name: 'Publish changes' })).toBeNull();

    typeBody('It rained.');

    expect(await screen.findByRole('button', { name: 'Publish changes' })).toBeOnTheScreen();
  });

  it('keeps the scheduled time when the scheduled text is updated', async () => {
    const served = createServedWork({
      chapters: [{ scheduledAt: SCHEDULED_AT, scheduledRevision: 1 }],
    });
    served.api.on('post', '/chapters/{id}/publish', served.describeWork());
    await openEditor(served);
    typeBody('It rained.');

    await pressButton('Update scheduled text');
    await pressButton('Update');

    await screen.findByText('Scheduled text updated.');
    expect(served.api.getRequests('post', '/chapters/{id}/publish')).toMatchObject([
      { body: { revision: 2, scheduledAt: SCHEDULED_AT } },
    ]);
  });

  it('does not publish scheduled text after another device cancels the schedule', async () => {
    const served = createServedWork({
      chapters: [{ scheduledAt: SCHEDULED_AT, scheduledRevision: 1, revision: 2 }],
    });
    await openEditor(served);
    await pressButton('Update scheduled text');
    Object.assign(served.chapter, { scheduledAt: null, scheduledRevision: null });
    await acceptSocket();
    await waitFor(() =>
      expect(
        screen.queryByText('Update scheduled text', { includeHiddenElements: true }),
      ).toBeNull(),
    );

    await pressButton('Update');

    expect(await screen.findByText('This chapter is no longer scheduled.')).toBeOnTheScreen();
    expect(served.chapter.published).toBe(false);
  });
});
