import { randomUUID } from 'expo-crypto';

import { LONG_TIMEOUT_MS, type ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { CoverUploadResult, Problem } from '@/lib/api/schema.gen';

/** React Native's XMLHttpRequest cannot read a Blob inside FormData, but it can send bytes. */
async function encodeMultipart(file: Blob, boundary: string) {
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="cover.jpg"\r\n` +
      'Content-Type: image/jpeg\r\n\r\n',
  );
  const content = new Uint8Array(await file.arrayBuffer());
  const tail = encoder.encode(`\r\n--${boundary}--\r\n`);

  const body = new Uint8Array(head.length + content.length + tail.length);
  body.set(head);
  body.set(content, head.length);
  body.set(tail, head.length + content.length);
  return body;
}

/** Uses XMLHttpRequest, because the API client's `fetch` does not report upload progress. */
export async function uploadCover(
  api: ApiClient,
  file: Blob,
  onProgress: (percent: number) => void,
): Promise<CoverUploadResult> {
  const boundary = randomUUID();
  const body = await encodeMultipart(file, boundary);
  const headers = {
    ...api.getAuthHeaders(),
    'Content-Type': `multipart/form-data; boundary=${boundary}`,
  };

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${api.baseUrl}/covers`);
    request.responseType = 'json';
    request.timeout = LONG_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

    request.upload.onprogress = ({ loaded }) => onProgress((100 * loaded) / body.length);
    request.onerror = () =>
      reject(new ApiError('network', 'POST /covers did not reach the server'));
    request.ontimeout = () =>
      reject(new ApiError('timeout', `POST /covers timed out after ${LONG_TIMEOUT_MS} ms`));
    request.onload = () => {
      const { status, response } = request;
      if (status === 200 && response) return resolve(response as CoverUploadResult);
      const problem = response as Problem | null;
      reject(
        new ApiError('response', `POST /covers returned status ${status}`, { status, problem }),
      );
    };
    request.send(body);
  });
}
