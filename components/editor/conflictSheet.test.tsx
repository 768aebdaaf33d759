import { screen, waitFor } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createServedWork, getBodyInput, openEditor, typeBody } from '@/test/editorFixtures';
import { pressButton } from '@/test/press';

async function createConflict() {
  const served = createServedWork();
  await openEditor(served);
  Object.assign(served.chapter, { body: 'The tide came in.', revision: 2 });
  typeBody('The tide turned.');
  await screen.findByText('Choose which version to keep.', { includeHiddenElements: true });
  return served;
}

afterEach(() => jest.mocked(KeyboardController.isVisible).mockReturnValue(false));

describe('ConflictSheet', () => {
  it('highlights the words that only one side has', async () => {
    await createConflict();

    expect(await screen.findByTestId('added-text')).toHaveTextContent('turned.');
    expect(screen.getByTestId('conflict-Server')).toHaveTextContent(/The tide came in\./);
  });

  it('pushes this device’s text on Keep mine', async () => {
    const served = await createConflict();

    await pressButton('Keep mine');

    await waitFor(() => expect(served.chapter.body).toBe('The tide turned.'));
  });

  it('puts the server’s text in the input on Use server', async () => {
    await createConflict();

    await pressButton('Use server');

    await waitFor(() => expect(getBodyInput().props.value).toBe('The tide came in.'));
  });

  it('stays open with an error when the other text cannot be stored', async () => {
    const served = await createConflict();
    served.api.setReachable(false);

    await pressButton('Use server');

    expect(await screen.findByText(/Can’t reach Talewick/)).toBeOnTheScreen();
    expect(screen.getByTestId('conflict-Mine')).toHaveTextContent(/The tide turned\./);
  });

  it('waits for Review while the keyboard is open', async () => {
    jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
    await createConflict();
    expect(screen.queryByText('This chapter changed elsewhere')).toBeNull();

    await pressButton('Review');

    expect(await screen.findByText('This chapter changed elsewhere')).toBeOnTheScreen();
  });
});
