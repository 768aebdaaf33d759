import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { createServedWork, storeUnreadableDraft, type ServedWork } from '@/test/editorFixtures';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';
import { buildUser } from '@/test/users';
import type { DateTimePickerProps } from '@/types/services';

const SUNDAY = new Date(2099, 0, 4, 18, 30);
const SCHEDULED = {
  title: 'One',
  scheduledAt: new Date(2098, 5, 1, 9).toISOString(),
  scheduledRevision: 1,
};

/** `pickedTime` is what the date and the time picker answer. */
function openSchedule({ api, workId }: ServedWork, pickedTime = SUNDAY) {
  function FakePicker({ isOpen, onConfirm }: DateTimePickerProps) {
    return isOpen && <Button label="Pick" onPress={() => onConfirm(pickedTime)} />;
  }
  return renderRoute(`/write/${workId}/schedule`, {
    api,
    services: { DateTimePicker: FakePicker },
  });
}

async function pickDateAndTime() {
  for (const fieldName of [/^Date,/, /^Time,/]) {
    await pressButton(fieldName);
    await pressButton('Pick');
  }
}

describe('ScheduleScreen', () => {
  it('schedules the chosen chapters a week apart in reading order', async () => {
    const served = createServedWork({ chapters: [{ title: 'One' }, { title: 'Two' }] });
    served.api.on('put', '/works/{id}/schedule', served.describeWork());
    await openSchedule(served);
    await pickDateAndTime();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Two' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'One' }));
    expect(screen.getByText(/^One every Sunday at 18:30/)).toBeOnTheScreen();

    await pressButton('Schedule 2 chapters');
    await pressButton('Schedule');

    await screen.findByText('Scheduled 2 chapters.');
    expect(served.api.getRequests('put', '/works/{id}/schedule')[0]?.body.chapters).toEqual([
      { id: served.chapterIds[0], revision: 1, scheduledAt: SUNDAY.toISOString() },
      {
        id: served.chapterIds[1],
        revision: 1,
        scheduledAt: new Date(2099, 0, 11, 18, 30).toISOString(),
      },
    ]);
  });

  it('leaves published, scheduled and empty chapters out of Select all', async () => {
    await openSchedule(
      createServedWork({ chapters: [{ published: true }, SCHEDULED, { body: '' }, {}, {}] }),
    );

    await pressButton('Select all');

    expect(screen.getByRole('button', { name: 'Schedule 2 chapters' })).toBeEnabled();
  });

  it('does not offer a chapter that cannot sync', async () => {
    const served = createServedWork();
    const user = buildUser();
    await storeUnreadableDraft(user, served);

    await renderRoute(`/write/${served.workId}/schedule`, { api: served.api, user });

    expect(await screen.findByRole('checkbox', { name: 'Low Water' })).toBeDisabled();
  });

  it('refuses a time in the past', async () => {
    await openSchedule(createServedWork(), new Date(2020, 0, 1));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Low Water' }));

    await pickDateAndTime();

    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Schedule 1 chapter' })).toBeDisabled();
  });

  it('moves a schedule', async () => {
    const served = createServedWork({ chapters: [SCHEDULED] });
    served.api.on('patch', '/chapters/{id}/schedule', served.describeWork());
    await openSchedule(served);
    await pressButton(/^One/);
    await pickDateAndTime();

    await pressButton('Save new time');

    await screen.findByText(/^Moved to/);
    expect(served.api.getRequests('patch', '/chapters/{id}/schedule')).toMatchObject([
      { body: { scheduledAt: SUNDAY.toISOString() } },
    ]);
  });

  it('makes a chapter selectable again when its schedule is cancelled', async () => {
    const served = createServedWork({ chapters: [SCHEDULED] });
    served.api.on('delete', '/chapters/{id}/schedule', () => {
      served.chapter.scheduledAt = null;
      return served.describeWork();
    });
    await openSchedule(served);
    await pressButton(/^One/);

    await pressButton('Cancel schedule');

    expect(await screen.findByRole('checkbox', { name: 'One' })).toBeEnabled();
  });

  it('explains that a draft work cannot be scheduled', async () => {
    await openSchedule(createServedWork({ visibility: 'draft' }));

    expect(await screen.findByText('This work isn’t published')).toBeOnTheScreen();
  });
});
