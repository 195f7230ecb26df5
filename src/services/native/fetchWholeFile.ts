import BlobUtil from 'react-native-blob-util';
import type { ReactNativeBlobUtilResponseInfo } from 'react-native-blob-util';

const STALL_LIMIT_MS = 20_000;

/** The library sets no read timeout on Android, so a silent server would hold it for ever. */
async function fetchUnlessStalled(
  url: string,
  path: string,
): Promise<ReactNativeBlobUtilResponseInfo> {
  // Without no-cache, iOS may answer a retry with the same bad reply.
  const request = BlobUtil.config({ path }).fetch('GET', url, {
    'Cache-Control': 'no-cache',
  });
  const cancelLater = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => request.cancel(), STALL_LIMIT_MS);
  let timer = cancelLater();
  try {
    const response = await request.progress(() => {
      clearTimeout(timer);
      timer = cancelLater();
    });
    return response.info();
  } finally {
    clearTimeout(timer);
  }
}

/** Writes the reply to `path`, and rejects unless it is the whole file. */
export async function fetchWholeFile(url: string, path: string): Promise<void> {
  const reply = await fetchUnlessStalled(url, path);
  if (reply.status !== 200) {
    throw new Error(`${url} answered ${reply.status}`);
  }
  const headers = new Headers(reply.headers);
  if (headers.get('Content-Type')?.toLowerCase().includes('html')) {
    throw new Error(`${url} answered with a web page`);
  }
  const { size } = await BlobUtil.fs.stat(path);
  if (size === 0) {
    throw new Error(`${url} answered with an empty body`);
  }
  // On iOS a full disk cuts the file short without an error.
  const promisedSize = headers.has('Content-Encoding')
    ? 0
    : Number(headers.get('Content-Length'));
  if (size < promisedSize) {
    throw new Error(`${url} was cut short at ${size} of ${promisedSize} bytes`);
  }
}
