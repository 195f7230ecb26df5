import { basename, dirname } from 'node:path';
import { Platform } from 'react-native';

type Callback = (...results: unknown[]) => void;

const files = new Map<string, { bytes: number; savedAt: number }>();
const folders = new Set<string>();
const keptOutOfBackups = new Set<string>();

const statOf = (path: string) => ({
  path,
  type: 'file',
  filename: basename(path),
  size: String(files.get(path)!.bytes),
  lastModified: String(files.get(path)!.savedAt),
});

/** The file half of react-native-blob-util's native module, with each platform's quirks. */
export const disk = {
  files,
  keptOutOfBackups,
  reset: () => [files, folders, keptOutOfBackups].forEach(set => set.clear()),
  module: {
    getConstants: () => ({ DocumentDir: '/documents', CacheDir: '/cache' }),
    exists: (path: string, done: Callback) =>
      done(files.has(path) || folders.has(path), folders.has(path)),
    async mkdir(path: string) {
      if (folders.has(path)) {
        throw Object.assign(new Error('already exists'), { code: 'EEXIST' });
      }
      folders.add(path);
    },
    stat: (path: string, done: Callback) =>
      files.has(path) ? done(null, statOf(path)) : done('no such file'),
    lstat(path: string, done: Callback) {
      const inside = [...files.keys()].filter(file => dirname(file) === path);
      done(folders.has(path) ? null : 'no such folder', inside.map(statOf));
    },
    mv(from: string, to: string, done: Callback) {
      const taken = Platform.OS === 'ios' && files.has(to);
      if (taken || !files.has(from) || !folders.has(dirname(to))) {
        return done('mv failed');
      }
      files.set(to, files.get(from)!);
      files.delete(from);
      done();
    },
    unlink: (path: string, done: Callback) =>
      done(files.delete(path) || Platform.OS === 'ios' ? null : 'no such file'),
    async excludeFromBackupKey(url: string) {
      if (Platform.OS !== 'ios') {
        throw new Error('iOS only');
      }
      keptOutOfBackups.add(url);
    },
  },
};
