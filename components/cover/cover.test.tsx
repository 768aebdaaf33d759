import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { FAKE_API_URL } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

import { Cover } from './cover';

async function renderUploadedCover() {
  await renderWithProviders(
    <Cover work={{ id: 'work-1', title: 'Salt', coverKey: 'key-1' }} width={84} />,
  );
  await screen.findByTestId('cover', { includeHiddenElements: true });
  return screen.UNSAFE_getByType(Image);
}

describe('Cover', () => {
  it('requests an uploaded cover with the session token', async () => {
    const image = await renderUploadedCover();

    expect(image.props.source).toEqual({
      uri: `${FAKE_API_URL}/covers/key-1?size=list`,
      headers: { Authorization: 'Bearer session-token' },
    });
  });

  it('draws the default cover when the image fails to load', async () => {
    const image = await renderUploadedCover();

    fireEvent(image, 'error');

    expect(await screen.findByText('Salt', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
