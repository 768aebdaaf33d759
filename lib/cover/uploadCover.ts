import { randomUUID } from 'expo-crypto';

import { LONG_TIMEOUT_MS, type ApiClient } from '@/lib/api/client';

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

type ProgressListener = (percent: number) => void;

/** A `fetch` built on XMLHttpRequest, because the platform's does not report upload progress. */
function fetchWithProgress(
  request: Request,
  body: Uint8Array<ArrayBuffer>,
  onProgress: ProgressListener,
) {
  return new Promise<Response>((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    request.signal.addEventListener('abort', () => xhr.abort());

    xhr.upload.onprogress = ({ loaded }) => onProgress((100 * loaded) / body.length);
    xhr.onerror = xhr.onabort = () => reject(new Error(`${request.url} sent no response.`));
    xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
    xhr.send(body);
  });
}

export async function uploadCover(api: ApiClient, file: Blob, onProgress: ProgressListener) {
  const boundary = randomUUID();
  const bytes = await encodeMultipart(file, boundary);
  return api.post('/covers', {
    body: { file },
    bodySerializer: () => bytes,
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
    fetch: (request: Request) => fetchWithProgress(request, bytes, onProgress),
    timeoutMs: LONG_TIMEOUT_MS,
  });
}
