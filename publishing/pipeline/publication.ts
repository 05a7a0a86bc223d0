import type {
  ItemResult,
  publishCourseEndpoint,
  PublishOutcome,
  publishTitleEndpoint,
} from '@/domain/admin/admin-endpoints';
import type { ItemStatus } from '@/domain/admin/item-status';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { formatValidationError } from '@/domain/common/validation';

import type { AdminClient } from '../admin-client';

export interface SubmitResult {
  outcome: PublishOutcome;
  item?: ItemResult['item'];
  notices?: string[];
}

export interface PrepareOptions {
  sourceHash: string;
  audioOrder?: readonly string[];
}

export interface AudioChapterSummary {
  name: string;
  durationSec: number;
  /** Relative to the source's directory, with "/" as the separator. Null for the EPUB's own narration. */
  sourceFile: string | null;
  /** The share of its text, from 0 to 1, that was matched to speech. Null when it has no aligned text. */
  confidence: number | null;
}

/** What an editor reviews before listing a title or a course. */
export interface ItemContent {
  hasCover: boolean;
  ebookChapterNames: string[];
  audioChapters: AudioChapterSummary[];
  /** Why the order or the alignment may be wrong, in an editor's words. An item with any is never listed by publishing. */
  doubts: string[];
}

export interface ItemSummary extends ItemContent {
  /** In a dry run, the status that a new item would get. */
  status: ItemStatus;
}

/** An item whose files are checked and converted, and whose uploads are in its workspace. */
export interface Publication {
  id: string;
  name: string;
  /** Present for a title and a course. */
  content?: ItemContent;
  /** Lines for the summary. */
  details: string[];
  /** Further lines for a dry run, on what only the server can check. */
  dryRunDetails?: string[];
  /** Stores the item, once its files are uploaded. `isDraft` applies to a title and a course. */
  submitRequest(client: AdminClient, isDraft?: true): Promise<SubmitResult>;
}

function assertValidRequest(endpoint: Endpoint, input: unknown): void {
  const { error } = endpoint.request.safeParse(input);
  if (error) throw new Error(formatValidationError(error));
}

/** As `prepareRequest`, for a title or a course, which can be sent as a draft. */
export function prepareItemRequest<E extends typeof publishTitleEndpoint | typeof publishCourseEndpoint>(
  endpoint: E,
  input: EndpointInput<E> & { body: object },
): Publication['submitRequest'] {
  assertValidRequest(endpoint, input);
  return (client, isDraft) => client.sendRequest(endpoint, { ...input, body: { ...input.body, isDraft } });
}

/** Validates a request now, so that a dry run reports what the server would refuse, and returns its sender. */
export function prepareRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): (client: AdminClient) => Promise<EndpointResponse<E>> {
  assertValidRequest(endpoint, input);
  return (client) => client.sendRequest(endpoint, input);
}
