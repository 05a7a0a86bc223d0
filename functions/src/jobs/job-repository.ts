import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ApiError } from '@/domain/api/api-error';
import type { Clock } from '@/domain/common/clock';
import { timestampSchema } from '@/domain/common/primitives';
import { isJobActive, jobSchema } from '@/domain/jobs/job';

const JOB_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_LISTED_JOB_COUNT = 100;
/** Covers a cold start, and the longest computation that delays a run's heartbeat. */
const HEARTBEAT_TIMEOUT_MS = 3 * 60 * 1000;

const storedJobSchema = jobSchema.extend({
  /** Counts the starts, so that an earlier run cannot write to a job that has been started again. */
  attemptCount: z.int(),
  heartbeatAt: timestampSchema,
});
export type StoredJob = z.infer<typeof storedJobSchema>;

export class JobRepository {
  private readonly collection: CollectionReference;

  constructor(
    private readonly firestore: Firestore,
    private readonly clock: Clock,
  ) {
    this.collection = firestore.collection('publishingJobs');
  }

  async findJob(jobId: string): Promise<StoredJob | null> {
    const snapshot = await this.collection.doc(jobId).get();
    return snapshot.exists ? this.parseJob(snapshot.data()) : null;
  }

  async getJob(jobId: string): Promise<StoredJob> {
    const job = await this.findJob(jobId);
    if (!job) throw new ApiError(404, 'not_found', `no job has jobId "${jobId}"`);
    return job;
  }

  async listJobs(): Promise<StoredJob[]> {
    const query = this.collection.where('createdAt', '>', this.clock.getNowMs() - JOB_LIFETIME_MS);
    const { docs } = await query.orderBy('createdAt', 'desc').limit(MAX_LISTED_JOB_COUNT).get();
    return docs.map((document) => this.parseJob(document.data()));
  }

  async listExpiredJobIds(): Promise<string[]> {
    const query = this.collection.where('createdAt', '<=', this.clock.getNowMs() - JOB_LIFETIME_MS);
    return (await query.select().get()).docs.map((document) => document.id);
  }

  /** Returns the stored job instead when one has the ID. */
  createJob(job: StoredJob): Promise<StoredJob> {
    const document = this.collection.doc(job.id);
    return this.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(document);
      if (snapshot.exists) return this.parseJob(snapshot.data());
      transaction.create(document, job);
      return job;
    });
  }

  /** Returns null, and writes nothing, when the job does not exist or `getChanges` returns null. */
  updateJob(jobId: string, getChanges: (job: StoredJob) => Partial<StoredJob> | null): Promise<StoredJob | null> {
    const document = this.collection.doc(jobId);
    return this.firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(document);
      if (!snapshot.exists) return null;
      const storedJob = this.parseJob(snapshot.data());
      const changes = getChanges(storedJob);
      if (!changes) return null;
      const job = { ...storedJob, ...changes, heartbeatAt: this.clock.getNowMs() };
      transaction.set(document, job);
      return job;
    });
  }

  async deleteJob(jobId: string): Promise<void> {
    await this.collection.doc(jobId).delete();
  }

  /** An instance that dies writes nothing, so the failure is derived from `heartbeatAt`. */
  private parseJob(data: unknown): StoredJob {
    const job = storedJobSchema.parse(data);
    if (!isJobActive(job) || this.clock.getNowMs() - job.heartbeatAt <= HEARTBEAT_TIMEOUT_MS) return job;
    return { ...job, state: 'failed', failure: 'The server stopped before it had finished. Your files are kept.' };
  }
}
