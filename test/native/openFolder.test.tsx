import { Platform } from 'react-native';
import { openFolder } from '../../src/services/native/openFolder';
import type { Reply } from './fakes/downloads';
import { phone } from './fakes/phone';

const url = 'https://corsia.test/images/ecg';
const now = Date.UTC(2026, 6, 21);
const folder = openFolder('images');

function download(reply: Reply, name = 'ecg') {
  phone.downloads.replies.set(url, reply);
  return folder.download(url, name);
}

beforeEach(() => jest.useFakeTimers({ now }));

test('a download is listed, shown from the documents folder and removed', async () => {
  expect(await folder.list()).toEqual([]);

  const file = await download({
    headers: { 'Content-Length': '300' },
    chunks: [100, 200],
  });
  expect(file).toEqual({ name: 'ecg', bytes: 300, savedAt: now });
  expect(await openFolder('images').list()).toEqual([file]);
  expect(await openFolder('other').list()).toEqual([]);
  expect(await folder.uriOf('ecg')).toBe('file:///documents/images/ecg');
  expect([...phone.disk.keptOutOfBackups]).toEqual(
    Platform.OS === 'ios' ? ['file:///documents/images'] : [],
  );
  expect(jest.getTimerCount()).toBe(0);

  await folder.remove('ecg');
  await folder.remove('ecg');
  expect(phone.disk.files.size).toBe(0);
});

test.each<[string, Reply]>([
  ['answered 404', { status: 404, chunks: [20] }],
  ['answered 206', { status: 206, chunks: [20] }],
  ['empty body', { chunks: [] }],
  ['web page', { headers: { 'content-type': 'text/HTML' }, chunks: [900] }],
  ['cut short', { headers: { 'content-length': '300' }, chunks: [100] }],
  ['interrupted', { chunks: [100], ending: 'dropped' }],
])('a bad reply (%s) leaves no file', async (reason, reply) => {
  await expect(download(reply)).rejects.toThrow(reason);
  expect(phone.disk.files.size).toBe(0);
});

test('a compressed reply is not judged by its length on the wire', async () => {
  const headers = { 'Content-Encoding': 'gzip', 'Content-Length': '320' };
  expect((await download({ headers, chunks: [300] })).bytes).toBe(300);
});

test('a stalled download is never listed, and is cancelled after 20 s', async () => {
  const outcome = download({ chunks: [100], ending: 'silent' }).catch(String);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(phone.downloads.running.size).toBe(1);
  expect(await folder.list()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toContain('canceled');
  expect(phone.downloads.running.size).toBe(0);
  expect(phone.disk.files.size).toBe(0);
});

test('a slow download that keeps moving is left to finish', async () => {
  const file = download({ chunks: [1, 1, 1, 1], msPerChunk: 15_000 });
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await file).bytes).toBe(4);
});

test('a file is replaced only by a whole one', async () => {
  await download({ chunks: [100] });
  await download({ chunks: [200] });
  await expect(download({ chunks: [50], ending: 'dropped' })).rejects.toThrow();
  expect(await folder.list()).toMatchObject([{ name: 'ecg', bytes: 200 }]);
});

test('the first downloads of a new folder can run side by side', async () => {
  await Promise.all(['a', 'b'].map(name => download({ chunks: [1] }, name)));
  expect(await folder.list()).toMatchObject([{ name: 'a' }, { name: 'b' }]);
});
