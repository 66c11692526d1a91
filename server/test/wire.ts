// What crosses the wire, which axios would decompress out of sight.
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export async function getRaw(url, { token }, headers = {}) {
  const response = await new Promise((resolve, reject) =>
    get(
      url,
      { headers: { authorization: `Bearer ${token}`, ...headers } },
      resolve
    ).on('error', reject)
  );
  const bytes = await buffer(response);
  const zipped = response.headers['content-encoding'] === 'gzip';
  return {
    status: response.statusCode,
    headers: response.headers,
    zipped,
    size: bytes.length,
    text: (zipped ? gunzipSync(bytes) : bytes).toString(),
  };
}
