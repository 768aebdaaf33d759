import fc from 'fast-check';

import { clampCrop, getCenteredCrop, getCropRect } from '@/lib/cover/coverCrop';

it.each([
  [
    { width: 4000, height: 3000 },
    { originX: 1000, originY: 0, width: 2000, height: 3000 },
  ],
  [
    { width: 1000, height: 3000 },
    { originX: 0, originY: 750, width: 1000, height: 1500 },
  ],
])('starts with the largest centred 2:3 area of %j', (image, expected) => {
  expect(getCropRect(image, getCenteredCrop(image))).toEqual(expected);
});

it('stays inside the image after any drag and zoom', () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const number = fc.double({ min: -20_000, max: 20_000, noNaN: true });
  const images = fc.record({ width: side, height: side });
  const crops = fc.record({ centerX: number, centerY: number, zoom: number });

  const property = fc.property(images, crops, (image, crop) => {
    const rect = getCropRect(image, clampCrop(image, crop));
    expect(rect.originX + rect.width).toBeLessThanOrEqual(image.width);
    expect(rect.originY + rect.height).toBeLessThanOrEqual(image.height);
  });

  fc.assert(property, { seed: 1 });
});
