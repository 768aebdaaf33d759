import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { formatCalendarDate } from '@/lib/account/age';
import { createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';
import { buildUser } from '@/test/users';

type PickerProps = { value: Date; onValueChange?: (event: never, date: Date) => void };

const openAndroidPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();

async function openPicker(): Promise<PickerProps> {
  await pressButton(/^Date of birth/);
  if (Platform.OS === 'android') return openAndroidPicker.mock.lastCall![0];
  await screen.findByRole('button', { name: 'Done' });
  return screen.UNSAFE_getByType(NativeDateTimePicker).props as PickerProps;
}

async function fillInForm() {
  const picker = await openPicker();
  await act(async () => picker.onValueChange?.(undefined as never, new Date(1998, 2, 14, 23, 30)));
  if (Platform.OS === 'ios') await pressButton('Done');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Marsh Light');
  fireEvent.changeText(screen.getByLabelText('Handle'), 'Marsh_Light');
  await pressButton('Start reading');
}

function renderOnboarding() {
  return renderRoute('/onboarding', { user: 'onboarding' });
}

it('opens the picker at today rather than at a passing date', async () => {
  await renderOnboarding();

  const picker = await openPicker();

  expect(formatCalendarDate(picker.value)).toBe(formatCalendarDate(new Date()));
});

it('names each missing field', async () => {
  await renderOnboarding();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'English', checked: true }));

  await pressButton('Start reading');

  await screen.findByText('Choose your date of birth.');
  expect(screen.getByText('Enter the name readers will see.')).toBeOnTheScreen();
  expect(screen.getByText(/Use 3–30 letters/)).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one language.')).toBeOnTheScreen();
});

it.each([
  [true, 'Available'],
  [false, 'Taken'],
])('when the handle check answers %s, shows %s', async (available, expectedLabel) => {
  const { api } = await renderOnboarding();
  api.on('get', '/handles/{handle}', { available });

  fireEvent.changeText(await screen.findByLabelText('Handle'), 'marsh_light');

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('shows the birth date back before sending it', async () => {
  const { api } = await renderOnboarding();

  await fillInForm();

  await screen.findByText(/You were born on 14 March 1998/);
  expect(api.getRequests('post', '/me')).toEqual([]);
});

it('opens the terms from the sheet that accepts them', async () => {
  await renderOnboarding();
  await fillInForm();

  fireEvent.press(await screen.findByRole('link', { name: 'Terms' }));

  expect(await screen.findByRole('heading', { name: 'Who can use Talewick' })).toBeOnTheScreen();
});

it('creates the profile and opens Discover', async () => {
  const { api, getPathname } = await renderOnboarding();
  api.on('post', '/me', buildUser());
  await fillInForm();

  await pressButton('Yes, that’s right');

  await waitFor(() => expect(getPathname()).toBe('/discover'));
  expect(api.getRequests('post', '/me')[0]?.body).toEqual({
    birthDate: '1998-03-14',
    displayName: 'Marsh Light',
    handle: 'marsh_light',
    readingLanguages: ['en'],
  });
});

it('keeps the form when the handle was taken meanwhile', async () => {
  const { api } = await renderOnboarding();
  api.on('post', '/me', () => {
    throw createProblem('handle_taken');
  });
  await fillInForm();

  await pressButton('Yes, that’s right');

  await screen.findByText('That handle is taken. Try another.');
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Marsh Light');
});

it('blocks a user under 16 and ends the session', async () => {
  const { api, getPathname } = await renderOnboarding();
  api.on('post', '/me', () => {
    throw createProblem('under_minimum_age');
  });
  await fillInForm();

  await pressButton('Yes, that’s right');

  await screen.findByText('You must be 16 or older to use Talewick.');
  expect(getPathname()).toBe('/welcome');
});

describe('closing', () => {
  async function renderWithTypedName() {
    await renderOnboarding();
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Marsh Light');
  }

  it('signs out at once while the form is unchanged', async () => {
    await renderOnboarding();

    await pressButton('Close');

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });

  it('keeps a changed form when the user declines to leave', async () => {
    await renderWithTypedName();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Marsh Light')).toBeOnTheScreen();
  });

  it('signs out when the user confirms', async () => {
    await renderWithTypedName();

    await pressButton('Close');
    await pressButton('Leave');

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });

  it('asks on the system back action too', async () => {
    await renderOnboarding();
    const nameField = await screen.findByLabelText('Display name');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    fireEvent.changeText(nameField, 'Marsh Light');
    await waitFor(() => expect(addBackListener).toHaveBeenCalled());
    const handleBack = addBackListener.mock.lastCall?.[1] as () => boolean;

    act(() => void handleBack());

    expect(await screen.findByText('Leave without finishing?')).toBeOnTheScreen();
  });
});
