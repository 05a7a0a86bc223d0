import type { z } from 'zod';

import type { KeyValueStorage } from './key-value-storage';
import type { Logger } from '../logging/logger';

/** Raise it only together with a tested migration of the stored keys. */
const STORAGE_FORMAT_VERSION = 1;

interface StorageDependencies {
  keyValueStorage: KeyValueStorage;
  logger: Logger;
  onWriteError(): void;
}

/** Validated JSON values under one key prefix: the device's, the guest's or one member's. */
export class StorageNamespace {
  private readonly prefix: string;
  private isDestroyed = false;

  constructor(
    private readonly dependencies: StorageDependencies,
    namespace: string,
  ) {
    this.prefix = `v${STORAGE_FORMAT_VERSION}/${namespace}/`;
  }

  /** Returns undefined for a missing or corrupt value. */
  async readValue<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const json = await this.dependencies.keyValueStorage.getItem(this.prefix + name);
    return json === null ? undefined : this.parseValue(this.prefix + name, json, schema);
  }

  /** Reads every value whose name starts with `namePrefix`, keyed by the rest of the name. A corrupt one is undefined. */
  async readValues<T>(namePrefix: string, schema: z.ZodType<T>): Promise<Map<string, T | undefined>> {
    const entries = await this.dependencies.keyValueStorage.multiGet(await this.listKeys(namePrefix));
    const prefixLength = this.prefix.length + namePrefix.length;
    return new Map(entries.map(([key, json]) => [key.slice(prefixLength), this.parseValue(key, json ?? '', schema)]));
  }

  /** Returns the distinct first path segments of the stored names. */
  async listChildNamespaces(): Promise<string[]> {
    const keys = await this.listKeys('');
    return [...new Set(keys.flatMap((key) => key.slice(this.prefix.length).split('/', 1)))];
  }

  /** Resolves to false, after reporting the error, when the write fails. */
  async writeValues(valueByName: Record<string, unknown>): Promise<boolean> {
    if (this.isDestroyed) return false;
    const entries = Object.entries(valueByName).map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    return this.reportWrite(this.dependencies.keyValueStorage.multiSet(entries));
  }

  deleteValue(name: string): Promise<boolean> {
    return this.reportWrite(this.dependencies.keyValueStorage.multiRemove([this.prefix + name]));
  }

  /** Deletes every value and ignores later writes, such as those of a response that is still in flight. */
  async destroyNamespace(): Promise<void> {
    this.isDestroyed = true;
    const keys = await this.listKeys('');
    if (keys.length > 0) await this.reportWrite(this.dependencies.keyValueStorage.multiRemove(keys));
  }

  private parseValue<T>(key: string, json: string, schema: z.ZodType<T>): T | undefined {
    try {
      return schema.parse(JSON.parse(json));
    } catch (error) {
      this.dependencies.logger.logWarning(`ignored the corrupt value of storage key "${key}"`, error);
      return undefined;
    }
  }

  private async listKeys(namePrefix: string): Promise<string[]> {
    return (await this.dependencies.keyValueStorage.getAllKeys()).filter((key) =>
      key.startsWith(this.prefix + namePrefix),
    );
  }

  private async reportWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      this.dependencies.logger.logWarning(`write to storage prefix "${this.prefix}" failed`, error);
      this.dependencies.onWriteError();
      return false;
    }
  }
}
