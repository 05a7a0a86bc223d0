import type { Element, Node } from '@xmldom/xmldom';

import { CONTAINER_PATH, type EpubArchive } from './archive';
import { CfiBuilder } from './cfi-builder';
import { EpubError } from './epub-error';
import { type LinkTarget, resolveHref } from './href';
import { findElements, getAttributeTokens, readXml } from './xml';

export const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
const CONTENT_MEDIA_TYPES = [XHTML_MEDIA_TYPE, 'text/html'];

export interface ManifestItem {
  id: string;
  path: string;
  mediaType: string;
  properties: string[];
  element: Element;
}

export interface SpineItem extends ManifestItem {
  cfi: string;
  isLinear: boolean;
}

export interface PackageDocument {
  path: string;
  root: Element;
  manifest: ManifestItem[];
  spine: SpineItem[];
}

function parseManifest(root: Element, packagePath: string): ManifestItem[] {
  return findElements(root, 'item').map((element) => ({
    id: element.getAttribute('id') ?? '',
    path: resolveHref(element.getAttribute('href') ?? '', packagePath).path,
    mediaType: element.getAttribute('media-type')?.trim().toLowerCase() ?? '',
    properties: getAttributeTokens(element, 'properties'),
    element,
  }));
}

function parseSpine(root: Element, manifest: readonly ManifestItem[]): SpineItem[] {
  const itemById = new Map(manifest.map((item) => [item.id, item]));
  const cfiBuilder = new CfiBuilder<Node>(root);
  return findElements(root, 'itemref').map((reference) => {
    const id = reference.getAttribute('idref') ?? '';
    const item = itemById.get(id);
    if (!item) throw new EpubError(`spine item "${id}" is not in the manifest`);
    return {
      ...item,
      cfi: cfiBuilder.createElementCfi(reference),
      isLinear: reference.getAttribute('linear') !== 'no',
    };
  });
}

function assertReadableSpine(spine: readonly SpineItem[]): void {
  if (spine.length === 0) throw new EpubError('spine has no items');
  const seenPaths = new Set<string>();
  for (const { path, mediaType } of spine) {
    if (!CONTENT_MEDIA_TYPES.includes(mediaType)) {
      throw new EpubError(`spine item "${path}" has media type "${mediaType}"; only XHTML can be reflowed`);
    }
    if (seenPaths.has(path)) {
      throw new EpubError(`spine item "${path}" is listed more than once, so a position in it would be ambiguous`);
    }
    seenPaths.add(path);
  }
}

export async function readPackageDocument(archive: EpubArchive): Promise<PackageDocument> {
  const href = findElements(await readXml(archive, CONTAINER_PATH), 'rootfile')[0]?.getAttribute('full-path');
  if (!href) throw new EpubError(`"${CONTAINER_PATH}" names no package document`);

  const { path } = resolveHref(href, '');
  const root = await readXml(archive, path);
  const manifest = parseManifest(root, path);
  const spine = parseSpine(root, manifest);
  assertReadableSpine(spine);
  return { path, root, manifest, spine };
}

/** Looks up a reference in the EPUB 2 guide. */
export function findGuideTarget({ root, path }: PackageDocument, type: 'cover' | 'text'): LinkTarget | null {
  const reference = findElements(root, 'reference').find((element) => element.getAttribute('type') === type);
  return reference ? resolveHref(reference.getAttribute('href') ?? '', path) : null;
}
