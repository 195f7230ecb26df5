import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { ReactNativeBlobUtilStat } from 'react-native-blob-util';
import type { FileFolder, StoredFile } from '../deviceServices';
import { fetchWholeFile } from './fetchWholeFile';

const { fs } = BlobUtil;

/** Whatever their types say, `lstat` gives these numbers as strings. */
const toStoredFile = (stat: ReactNativeBlobUtilStat): StoredFile => ({
  name: stat.filename,
  bytes: Number(stat.size),
  savedAt: Number(stat.lastModified),
});

async function removeIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function makeFolder(path: string): Promise<void> {
  // Asking first would race with a download running beside this one.
  await fs.mkdir(path).catch((error: { code?: string }) => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
  // Android's manifest turns backups off for the whole app.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(path));
  }
}

/** A folder that the system neither purges nor backs up. */
export function openFolder(folderName: string): FileFolder {
  const folder = `${fs.dirs.DocumentDir}/${folderName}`;
  const pathOf = (name: string): string => `${folder}/${name}`;

  return {
    async list() {
      const stats = (await fs.exists(folder)) ? await fs.lstat(folder) : [];
      // Android lists a file that is being removed as null.
      return stats.filter(Boolean).map(toStoredFile);
    },
    async download(url, name) {
      // The system clears the cache, and with it what a killed download leaves.
      const draft = `${fs.dirs.CacheDir}/${randomUUID()}.part`;
      try {
        await fetchWholeFile(url, draft);
        await makeFolder(folder);
        await removeIfPresent(pathOf(name));
        await fs.mv(draft, pathOf(name));
      } finally {
        await removeIfPresent(draft);
      }
      return toStoredFile(await fs.stat(pathOf(name)));
    },
    uriOf: async name => encodeURI(`file://${pathOf(name)}`),
    remove: name => removeIfPresent(pathOf(name)),
  };
}
