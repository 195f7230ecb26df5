import { LruMap } from 'toad-cache';

/** A bounded cache in which a crowd asking for one thing waits for one load. Failures are not kept. */
export class SharedLoads<Value> {
  private readonly loads: LruMap<Promise<Value>>;

  constructor(capacity: number) {
    this.loads = new LruMap(capacity);
  }

  get(key: string, load: () => Promise<Value>): Promise<Value> {
    let loading = this.loads.get(key);
    if (!loading) {
      loading = load();
      this.loads.set(key, loading);
      loading.catch(() => this.loads.delete(key));
    }
    return loading;
  }
}
