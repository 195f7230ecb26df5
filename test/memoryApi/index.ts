export { MemoryBackend } from './MemoryBackend';
export { Network, type Call, type Fault } from './Network';
export type { Content } from './publishing';
