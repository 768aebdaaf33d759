import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { LANGUAGE_OPTIONS } from '@/lib/labels/languages';
import { renderWithProviders } from '@/test/render';

import { Button } from './button';
import { ConfirmSheet } from './confirmSheet';
import { OptionSheet } from './optionSheet';
import { Sheet } from './sheet';

function SheetScreen({ isDismissible }: { isDismissible?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        title="Choose"
        isOpen={isOpen}
        isDismissible={isDismissible}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

async function openSheet(isDismissible?: boolean) {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithProviders(<SheetScreen isDismissible={isDismissible} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));
  await screen.findByText('Choose');
  const handleBack = addBackListener.mock.lastCall?.[1] as () => boolean;
  return { pressBack: () => act(() => void handleBack()) };
}

describe('Sheet', () => {
  it('hides the screen under it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('closes on the system back action', async () => {
    const { pressBack } = await openSheet();

    pressBack();

    expect(screen.queryByText('Choose')).toBeNull();
  });

  it('stays open on the system back action when it is not dismissible', async () => {
    const { pressBack } = await openSheet(false);

    pressBack();

    expect(screen.getByText('Choose')).toBeOnTheScreen();
  });

  it('opens again during its exit animation', async () => {
    await openSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    fireEvent.press(screen.getByRole('button', { name: 'Open' }));

    expect(screen.getByText('Choose')).toBeOnTheScreen();
  });
});

describe('ConfirmSheet', () => {
  it('cannot be dismissed while it is submitting', async () => {
    await renderWithProviders(
      <ConfirmSheet
        isOpen
        isSubmitting
        title="Publish?"
        confirmLabel="Publish"
        onClose={jest.fn()}
        onConfirm={jest.fn()}
      />,
    );

    await screen.findByText('Publish?');

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });
});

describe('OptionSheet', () => {
  it('finds a language by its English name', async () => {
    const onChange = jest.fn();
    await renderWithProviders(
      <OptionSheet
        isOpen
        onClose={jest.fn()}
        title="Language"
        options={LANGUAGE_OPTIONS}
        value="en"
        onChange={onChange}
      />,
    );

    fireEvent.changeText(await screen.findByLabelText('Search'), 'japan');
    fireEvent.press(screen.getByRole('radio'));

    expect(onChange).toHaveBeenCalledWith('ja');
  });
});
