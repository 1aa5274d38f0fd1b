// Uploads and downloads whose progress the test controls.

import { once } from 'node:events';
import http from 'node:http';

const BOUNDARY = 'pinproof-test-boundary';
export const MULTIPART_HEADERS = { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` };
export const FILE_PART_START = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"\r\n\r\n`;
const BODY_END = `\r\n--${BOUNDARY}--\r\n`;

export const encodeMultipart = (file) =>
  Buffer.concat([Buffer.from(FILE_PART_START), file, Buffer.from(BODY_END)]);

/** Opens a request of the API client `client` on a connection of its own. */
export function openRequest(client, method, path, headers) {
  return http.request(client.apiUrl + path, {
    method,
    agent: false,
    headers: {
      Authorization: `Bearer ${client.accessToken}`,
      'X-Org-Id': client.orgId,
      ...headers,
    },
  });
}

/** Resolves once the handler is reading the body and half of the photo has been sent. */
export async function startPartialUpload(client, { id, jpeg }) {
  const headers = { ...MULTIPART_HEADERS, Expect: '100-continue' };
  const request = openRequest(client, 'PUT', `/photos/${id}`, headers);
  const outcome = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  await once(request, 'continue');
  const halfLength = Math.floor(jpeg.length / 2);
  request.write(FILE_PART_START);
  request.write(jpeg.subarray(0, halfLength));

  return {
    abort: () => request.destroy(),
    /** Sends the remainder. Resolves with the HTTP status, or the code of a connection error. */
    finish() {
      request.write(jpeg.subarray(halfLength));
      request.end(BODY_END);
      return outcome;
    },
  };
}

/** Resolves with the request once the response has begun. Nothing reads the body. */
export async function startStalledDownload(client, path) {
  const request = openRequest(client, 'GET', path).end();
  const [response] = await once(request, 'response');
  if (response.statusCode !== 200) throw new Error(`GET ${path} returned ${response.statusCode}`);
  return request;
}
