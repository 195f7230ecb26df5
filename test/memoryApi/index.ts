export { MemoryBackend } from './MemoryBackend';
export { Network } from './Network';
export type { Content } from './publishing';
