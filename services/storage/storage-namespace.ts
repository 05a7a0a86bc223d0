import type { z } from 'zod';

import type { KeyValueStorage } from './key-value-storage';

/** Raise it only together with a tested migration of the stored keys. */
const STORAGE_FORMAT_VERSION = 1;

function parseStoredValue<T>(key: string, json: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`ignored the corrupt value of storage key "${key}"`, error);
    return undefined;
  }
}

/** Validated JSON values under one key prefix: the device's, the guest's or one member's. */
export class StorageNamespace {
  private readonly prefix: string;
  private isDestroyed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    namespace: string,
    private readonly onWriteError: (error: unknown) => void,
  ) {
    this.prefix = `v${STORAGE_FORMAT_VERSION}/${namespace}/`;
  }

  /** Returns undefined for a missing or corrupt value. */
  async readValue<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const json = await this.storage.getItem(this.prefix + name);
    return json === null ? undefined : parseStoredValue(this.prefix + name, json, schema);
  }

  /** Reads every value whose name starts with `namePrefix`, keyed by the rest of the name. A corrupt one is undefined. */
  async readValues<T>(namePrefix: string, schema: z.ZodType<T>): Promise<Map<string, T | undefined>> {
    const entries = await this.storage.multiGet(await this.listKeys(namePrefix));
    const prefixLength = this.prefix.length + namePrefix.length;
    return new Map(entries.map(([key, json]) => [key.slice(prefixLength), parseStoredValue(key, json ?? '', schema)]));
  }

  /** Resolves to false, after reporting the error, when the write fails. */
  async writeValues(valueByName: Record<string, unknown>): Promise<boolean> {
    if (this.isDestroyed) return false;
    const entries = Object.entries(valueByName).map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    return this.reportWrite(this.storage.multiSet(entries));
  }

  deleteValue(name: string): Promise<boolean> {
    return this.reportWrite(this.storage.multiRemove([this.prefix + name]));
  }

  /** Deletes every value and ignores later writes, such as those of a response that is still in flight. */
  async destroyNamespace(): Promise<void> {
    this.isDestroyed = true;
    const keys = await this.listKeys('');
    if (keys.length > 0) await this.reportWrite(this.storage.multiRemove(keys));
  }

  private async listKeys(namePrefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix + namePrefix));
  }

  private async reportWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      this.onWriteError(error);
      return false;
    }
  }
}
