import { disk } from './disk';
import { emit } from './emit';

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** The size of each piece of the body. */
  chunks: number[];
  msPerChunk?: number;
  ending?: 'dropped' | 'silent';
}

const replies = new Map<string, Reply>();
const running = new Set<string>();

/** The network half of react-native-blob-util's native module. An unknown address answers 404. */
export const downloads = {
  replies,
  running,
  reset: () => [replies, running].forEach(set => set.clear()),
  module: {
    addListener() {},
    removeListeners() {},
    enableProgressReport() {},
    fetchBlobForm() {},
    cancelRequest: (taskId: string) => running.delete(taskId),
    async fetchBlob(
      { path }: { path: string },
      taskId: string,
      _method: string,
      url: string,
      _headers: object,
      _body: unknown,
      done: (...results: unknown[]) => void,
    ) {
      const reply = replies.get(url) ?? { status: 404, chunks: [9] };
      const { status = 200, headers = {}, msPerChunk, ending } = reply;
      const file = { bytes: 0, savedAt: Date.now() };
      running.add(taskId);
      await Promise.resolve();

      emit('ReactNativeBlobUtilState', { taskId, status, headers });
      disk.files.set(path, file);
      for (const bytes of reply.chunks) {
        if (msPerChunk) {
          await new Promise(resolve => setTimeout(resolve, msPerChunk));
        }
        file.bytes += bytes;
        emit('ReactNativeBlobUtilProgress', { taskId, written: file.bytes });
      }
      if (ending !== 'silent') {
        running.delete(taskId);
        done(ending ? 'Download interrupted.' : null, 'path', path, { status });
      }
    },
  },
};
