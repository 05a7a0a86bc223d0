import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { isSampleAllowed } from '@/domain/sample/sample';

import { cutSample } from './cut-sample';
import type { CatalogRepository } from '../catalog/catalog-repository';
import type { ServerDependencies } from '../dependencies';
import { logError } from '../log-error';

/** Each document has an item's ID, and counts the attempts to cut its sample. */
const ATTEMPTS_COLLECTION = 'sampleAttempts';
/** The timeout of the `api` function, so no cut is still running after it. It doubles with each failed attempt. */
const FIRST_RETRY_DELAY_MS = 120_000;

const attemptSchema = z.object({ attemptCount: z.int().default(0), retryAt: z.number().default(0) });

/** Serves items with their samples, and cuts the sample of an item that was published without one. */
export class SampleRepository {
  /** One cut at a time bounds the memory of an instance. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: Pick<ServerDependencies, 'firestore' | 'objectStore' | 'clock'>,
    private readonly catalog: Pick<CatalogRepository, 'getItem' | 'updateItems'>,
  ) {}

  /** Returns the item as anyone may see it: `sample` is null unless its files can be fetched now. Throws a 404. */
  async loadItem(itemId: string): Promise<TitleOrCourse> {
    const storedItem = await this.catalog.getItem(itemId);
    const needsCut = storedItem.sample === undefined && isSampleAllowed(storedItem);
    const item = needsCut ? await this.mutex.runExclusive(() => this.addSample(storedItem)) : storedItem;
    return item.sample && isSampleAllowed(item) ? item : { ...item, sample: null, sampleFormats: [] };
  }

  private async addSample({ id }: TitleOrCourse): Promise<TitleOrCourse> {
    // An earlier holder of `mutex` may have cut it.
    const item = await this.catalog.getItem(id);
    try {
      return item.sample === undefined && (await this.startAttempt(id)) ? await this.storeSample(item) : item;
    } catch (error) {
      logError(`cutting the sample of itemId "${id}" failed`, error);
      return item;
    }
  }

  private async storeSample(item: TitleOrCourse): Promise<TitleOrCourse> {
    const sample = await cutSample(this.dependencies.objectStore, item);
    // A version that was published during the cut has its own `sample`.
    await this.catalog.updateItems([item], (stored) => (stored.sample === undefined ? { ...stored, sample } : stored));
    return this.catalog.getItem(item.id);
  }

  /** Records the attempt before the work, so that neither other instances nor a crash can repeat it before `retryAt`. */
  private startAttempt(itemId: string): Promise<boolean> {
    const { firestore, clock } = this.dependencies;
    const document = firestore.collection(ATTEMPTS_COLLECTION).doc(itemId);
    return firestore.runTransaction(async (transaction) => {
      const { attemptCount, retryAt } = attemptSchema.parse((await transaction.get(document)).data() ?? {});
      if (clock.getNowMs() < retryAt) return false;
      const delayMs = FIRST_RETRY_DELAY_MS * 2 ** attemptCount;
      transaction.set(document, { attemptCount: attemptCount + 1, retryAt: clock.getNowMs() + delayMs });
      return true;
    });
  }
}
