import type { FileFolder, StoredFile } from '../../src/services/deviceServices';

const DETAILS_HEADER = 'Stored-File';
const DOWNLOAD_LIMIT_MS = 20_000;

function keyOf(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

function detailsOf(entry: Response): StoredFile {
  return JSON.parse(decodeURI(entry.headers.get(DETAILS_HEADER) ?? ''));
}

/** A folder is a cache of the browser's Cache API, which stores an entry whole or not at all. */
export function openFileFolder(folder: string): FileFolder {
  const uris = new Map<string, string>();

  return {
    async list() {
      const cache = await caches.open(folder);
      return (await cache.matchAll()).map(detailsOf);
    },

    async download(url, name) {
      const reply = await fetch(url, {
        cache: 'no-store',
        signal: AbortSignal.timeout(DOWNLOAD_LIMIT_MS),
      });
      const body = await reply.blob();
      if (
        reply.status !== 200 ||
        body.size === 0 ||
        body.type.includes('html')
      ) {
        throw new Error(
          `${url} answered ${reply.status} with ${body.size} bytes of ${body.type}`,
        );
      }
      const file: StoredFile = { name, bytes: body.size, savedAt: Date.now() };
      const headers = { [DETAILS_HEADER]: encodeURI(JSON.stringify(file)) };
      const cache = await caches.open(folder);
      await cache.put(keyOf(name), new Response(body, { headers }));
      uris.delete(name);
      return file;
    },

    async uriOf(name) {
      const entry = await caches.match(keyOf(name), { cacheName: folder });
      // As on a phone, a missing file has an address, which fails to load.
      const body = (await entry?.blob()) ?? new Blob();
      const uri = uris.get(name) ?? URL.createObjectURL(body);
      uris.set(name, uri);
      return uri;
    },

    async remove(name) {
      const cache = await caches.open(folder);
      await cache.delete(keyOf(name));
      uris.delete(name);
    },
  };
}
