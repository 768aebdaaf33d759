export const COVER_HEIGHT_RATIO = 3 / 2;
const MAX_ZOOM = 4;

export type Size = { width: number; height: number };
type CropRect = Size & { originX: number; originY: number };

/** The centre is in image pixels. At zoom 1 the crop is the largest 2:3 area that fits. */
export type Crop = { centerX: number; centerY: number; zoom: number };

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

function getCropSize(image: Size, zoom: number): Size {
  const width = Math.min(image.width, image.height / COVER_HEIGHT_RATIO) / zoom;
  return { width, height: width * COVER_HEIGHT_RATIO };
}

export function getCenteredCrop(image: Size): Crop {
  return { centerX: image.width / 2, centerY: image.height / 2, zoom: 1 };
}

/** Keeps the crop inside the image. */
export function clampCrop(image: Size, crop: Crop): Crop {
  const zoom = clamp(crop.zoom, 1, MAX_ZOOM);
  const { width, height } = getCropSize(image, zoom);
  return {
    zoom,
    centerX: clamp(crop.centerX, width / 2, image.width - width / 2),
    centerY: clamp(crop.centerY, height / 2, image.height - height / 2),
  };
}

/** Rounds down to whole pixels, since the native croppers reject a rectangle past the edge. */
export function getCropRect(image: Size, crop: Crop): CropRect {
  const { width, height } = getCropSize(image, crop.zoom);
  return {
    originX: Math.max(0, Math.floor(crop.centerX - width / 2)),
    originY: Math.max(0, Math.floor(crop.centerY - height / 2)),
    width: Math.max(1, Math.floor(width)),
    height: Math.max(1, Math.floor(height)),
  };
}
