import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { type Title, titleSchema } from '../catalog/catalog';
import { idSchema, percentSchema } from '../common/primitives';
import { MAX_HIGHLIGHT_TEXT_LENGTH } from '../sync/records';

export const MAX_MOVED_ANCHOR_COUNT = 200;

const contentVersionSchema = z.string().regex(/^[\w-]{1,64}$/);

/** A point or a passage in one content version of a title. */
export const anchorSchema = z.object({
  format: z.enum(['ebook', 'audio']),
  /** Absent from what release 1.0 stored. `percent` or `text` then identifies the version. */
  contentVersion: z.string().max(300).optional(),
  /** A CFI or a CFI range for `ebook`, and whole-book seconds for `audio`. */
  position: z.string().max(2000),
  percent: percentSchema.optional(),
  /** The text of a CFI range. */
  text: z.string().max(MAX_HIGHLIGHT_TEXT_LENGTH).optional(),
});
export type Anchor = z.infer<typeof anchorSchema>;

/** An anchor's location in another content version. A range whose text is gone becomes a point. */
export const movedAnchorSchema = z.object({
  position: z.string(),
  percent: percentSchema,
  chapterIndex: z.int(),
  chapterName: z.string(),
});
export type MovedAnchor = z.infer<typeof movedAnchorSchema>;

/** The files that the anchors of one content version point into. */
export const versionFilesSchema = titleSchema.pick({ epubKey: true, syncMapKey: true, audioChapters: true });
export type VersionFiles = z.infer<typeof versionFilesSchema> & Partial<Pick<Title, 'transcriptKey'>>;

export const moveAnchorsEndpoint = {
  method: 'post',
  path: '/v1/anchor-moves',
  access: 'member',
  summary: 'Check the entitlement and locate anchors in a content version of a title',
  request: z.object({
    body: z.strictObject({
      titleId: idSchema,
      contentVersion: contentVersionSchema,
      /** Describes a downloaded `contentVersion`, which can be older than the server's history. */
      files: versionFilesSchema.optional(),
      anchors: z.array(anchorSchema).max(MAX_MOVED_ANCHOR_COUNT),
    }),
  }),
  /** One entry per anchor of the request, in the same order. */
  response: z.object({ anchors: z.array(movedAnchorSchema) }),
} satisfies Endpoint;
