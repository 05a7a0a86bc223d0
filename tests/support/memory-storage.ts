import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  writtenByteCount = 0;
  isFull = false;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    if (this.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) {
      this.values.set(key, value);
      this.writtenByteCount += value.length;
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
