import { screen } from '@testing-library/react-native';

import type { WorkDetail } from '@/lib/api/schema.gen';

import { createFakeApi } from './fakeApi';
import { renderRoute } from './render';
import { buildNumberedBody, serveSerial } from './serials';

export function createSerial(overrides: Partial<WorkDetail> = {}) {
  const api = createFakeApi();
  const bodies = [1, 2, 3].map((chapterNumber) => buildNumberedBody(chapterNumber, 200));
  return { api, serial: serveSerial(api, bodies, overrides) };
}

export async function openChapter(chapterNumber: number, { api, serial } = createSerial()) {
  await renderRoute(serial.getChapterPath(chapterNumber), { api });
  await screen.findAllByTestId('paragraph');
  return { api, serial };
}
