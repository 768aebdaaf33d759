import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { UserFacingError } from '@/lib/api/errors';
import { COVER_HEIGHT_RATIO, getCropRect, type Crop, type Size } from '@/lib/cover/coverCrop';

const MAX_COVER_WIDTH = 1_200;
const MAX_COVER_BYTES = 5_000_000;
const JPEG_QUALITY = 0.9;

export type PickedImage = Size & { uri: string };

function throwUnreadableImage(cause: unknown): never {
  throw new UserFacingError('This picture can’t be opened. Try a JPEG or PNG.', { cause });
}

/** A decoded photo can take hundreds of megabytes of native memory, so it is released at once. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Result | Promise<Result>,
) {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function readPickedImage(): Promise<PickedImage | null> {
  // The picker's own cropping is always square on iOS, so the app crops instead.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  // Decoding applies the EXIF orientation, so these are the dimensions that cropping will see.
  return withRenderedImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({
    uri,
    width,
    height,
  }));
}

/** Resolves with null when the user cancels. */
export function pickCoverImage() {
  return readPickedImage().catch(throwUnreadableImage);
}

function renderCover(image: PickedImage, crop: Crop) {
  const rect = getCropRect(image, crop);
  const width = Math.min(rect.width, MAX_COVER_WIDTH);
  const context = ImageManipulator.manipulate(image.uri)
    .crop(rect)
    .resize({ width, height: Math.round(width * COVER_HEIGHT_RATIO) });
  return withRenderedImage(context, (cover) =>
    cover.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  );
}

/** Crops, resizes and encodes as JPEG, which also converts HEIC and drops the photo's metadata. */
export async function createCoverFile(
  image: PickedImage,
  crop: Crop,
  openFile: (uri: string) => Promise<Blob>,
) {
  const { uri } = await renderCover(image, crop).catch(throwUnreadableImage);
  const file = await openFile(uri);
  if (file.size > MAX_COVER_BYTES) {
    throw new UserFacingError('A cover can be up to 5 MB. Choose another picture.');
  }
  return file;
}
