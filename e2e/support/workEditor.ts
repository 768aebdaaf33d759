import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseOption(page: Page, rowLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: `${rowLabel}, ` }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
  await expect(getButton(page, `${rowLabel}, ${optionLabel}`)).toBeVisible();
}

export async function writeChapter(page: Page, title: string, body: string) {
  await getButton(page, 'Add chapter').click();
  await page.getByLabel('Chapter title').fill(title);
  await page.getByLabel('Chapter text').fill(body);
  await getButton(page, 'Back').click();
  await expect(getButton(page, `Options for ${title}`)).toBeVisible();
}

export async function confirmPublication(page: Page, buttonName: string) {
  await getButton(page, 'Publish').click();
  await page.getByRole('checkbox', { name: 'I hold the rights' }).click();
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'View as a reader')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

// An APP1 segment with EXIF orientation 6 (turn clockwise to view) and a GPS latitude reference.
const ROTATED_EXIF_SEGMENT = Buffer.from(
  'ffe10040457869660000' +
    '4d4d002a00000008' +
    '0002011200030000000100060000882500040000000100000026' +
    '00000000' +
    '000100010002000000024e00000000000000',
  'hex',
);

/** A photo taken upright: stored on its side, with a blue sky above orange ground once turned. */
async function drawRotatedPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
    const context = canvas.getContext('2d')!;
    const gradient = context.createLinearGradient(0, 0, canvas.width, 0);
    gradient.addColorStop(0, '#12306b');
    gradient.addColorStop(1, '#f08a3c');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#ffe9b8';
    context.arc(2000, 1200, 380, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), ROTATED_EXIF_SEGMENT, jpeg.subarray(2)]);
}

/** Presses `buttonName`, picks a photo, and leaves the crop sheet open. */
export async function pickCoverPhoto(page: Page, buttonName = 'Add cover') {
  const buffer = await drawRotatedPhoto(page);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByLabel('Cover preview')).toBeVisible();
}
