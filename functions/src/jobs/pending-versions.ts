import {
  type ItemResult,
  type publishCourseEndpoint,
  type publishGuideEndpoint,
  type publishTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import type { EndpointRequest } from '@/domain/api/endpoint';

import { getJobKey } from './job-files';
import type { AdminContext } from '../admin/admin-context';
import { replaceGuide } from '../admin/guide-routes';
import { publishCourse } from '../admin/publish-course';
import { publishTitle } from '../admin/publish-title';
import { readPublishedJson } from '../storage/published-files';

/** A validated request that publishes a version of an item, whose files are already stored. */
export type VersionRequest =
  | ({ kind: 'title' } & EndpointRequest<typeof publishTitleEndpoint>)
  | ({ kind: 'course' } & EndpointRequest<typeof publishCourseEndpoint>)
  | ({ kind: 'guide' } & EndpointRequest<typeof publishGuideEndpoint>);

function getPendingKey(jobId: string, itemId: string): string {
  return getJobKey(jobId, `pending/${itemId}.json`);
}

export function publishVersion(context: AdminContext, { kind, params, body }: VersionRequest): Promise<ItemResult> {
  switch (kind) {
    case 'title':
      return publishTitle(context, params.itemId, body);
    case 'course':
      return publishCourse(context, params.itemId, body);
    case 'guide':
      return replaceGuide(context, params.itemId, body.guideFile);
  }
}

export async function savePendingVersion(context: AdminContext, jobId: string, request: VersionRequest): Promise<void> {
  const key = getPendingKey(jobId, request.params.itemId);
  await context.objectStore.writeObject(key, JSON.stringify(request), 'application/json');
}

export function loadPendingVersion(context: AdminContext, jobId: string, itemId: string): Promise<VersionRequest> {
  return readPublishedJson(context.objectStore, getPendingKey(jobId, itemId));
}
