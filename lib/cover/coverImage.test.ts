import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getCenteredCrop } from '@/lib/cover/coverCrop';
import { createCoverFile, pickCoverImage } from '@/lib/cover/coverImage';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photo = { uri: 'file:///cover.jpg', width: 6000, height: 9000 };
const openSmallFile = async () => ({ size: 400_000 }) as Blob;

function mockManipulator() {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///resized.jpg' }));
  const image = { width: photo.width, height: photo.height, saveAsync, release: jest.fn() };
  const context = {
    release: jest.fn(),
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image, saveAsync };
}

function mockPicker(asset: typeof photo) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

it('uses the upright dimensions of a rotated photo, whatever the picker reports', async () => {
  mockManipulator();
  mockPicker({ ...photo, width: 9000, height: 6000 });

  expect(await pickCoverImage()).toEqual(photo);
});

it('releases the decoded photo once its dimensions are read', async () => {
  const { context, image } = mockManipulator();
  mockPicker(photo);

  await pickCoverImage();

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('explains a picture that cannot be decoded', async () => {
  mockManipulator().context.renderAsync.mockRejectedValue(new Error('decoding failed'));
  mockPicker(photo);

  await expect(pickCoverImage()).rejects.toThrow('This picture can’t be opened.');
});

it('encodes as JPEG even when the name already says so, as HEIC bytes may', async () => {
  const { saveAsync } = mockManipulator();

  await createCoverFile(photo, getCenteredCrop(photo), openSmallFile);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('checks the size of a 6000 × 9000 photo after resizing it', async () => {
  const { context } = mockManipulator();
  const openFile = jest.fn(openSmallFile);

  await createCoverFile(photo, getCenteredCrop(photo), openFile);

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1800 });
  expect(openFile.mock.calls).toEqual([['file:///resized.jpg']]);
});

it('names the limit when the result is over 5 MB', async () => {
  mockManipulator();
  const openLargeFile = async () => ({ size: 5_000_001 }) as Blob;

  const creation = createCoverFile(photo, getCenteredCrop(photo), openLargeFile);

  await expect(creation).rejects.toThrow('up to 5 MB');
});
