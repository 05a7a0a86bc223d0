import { strToU8, type Zippable, zipSync } from 'fflate';

import { CONTAINER_PATH, type EpubArchive } from './archive';
import { removeFixedCssSizes } from './fixed-font-sizes';
import { NCX_MEDIA_TYPE } from './navigation';
import { type ManifestItem, type PackageDocument, XHTML_MEDIA_TYPE } from './package-document';
import { ENCRYPTION_PATH } from './unsupported-features';
import { readXhtml } from './xhtml';
import { readXml, serializeXml } from './xml';

/** A fixed time makes the same book produce the same bytes, and so the same content version. */
const ENTRY_MODIFIED_TIME = '2000-01-01T00:00:00';

const RASTER_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Returns an image of the same format. */
export type ImageTransform = (content: Uint8Array) => Promise<Uint8Array>;

interface EpubParts {
  archive: EpubArchive;
  packageDocument: PackageDocument;
  /** The normalized XHTML of each spine item. */
  sourceByPath: ReadonlyMap<string, string>;
  /** Manifest items to leave out. */
  excludedPaths: ReadonlySet<string>;
  transformImage?: ImageTransform;
}

async function readNormalizedItem(parts: EpubParts, item: ManifestItem): Promise<Uint8Array> {
  const { archive, sourceByPath, transformImage } = parts;
  const source = sourceByPath.get(item.path);
  if (source !== undefined) return strToU8(source);
  if (item.mediaType === XHTML_MEDIA_TYPE) return strToU8((await readXhtml(archive, item.path)).source);
  if (item.mediaType === 'text/css') {
    // Latin-1 maps each byte to itself, so the style sheet keeps its encoding.
    const css = Buffer.from(await archive.readFile(item.path)).toString('latin1');
    return Buffer.from(removeFixedCssSizes(css), 'latin1');
  }
  if (item.mediaType === NCX_MEDIA_TYPE) return strToU8(serializeXml(await readXml(archive, item.path)));
  const content = await archive.readFile(item.path);
  return transformImage && RASTER_MEDIA_TYPES.includes(item.mediaType) ? transformImage(content) : content;
}

function isRetained({ archive, excludedPaths }: EpubParts, { path, mediaType }: ManifestItem): boolean {
  return archive.hasFile(path) && !excludedPaths.has(path) && mediaType !== 'application/smil+xml';
}

function rewritePackageDocument(parts: EpubParts): Uint8Array {
  const { root, manifest, spine } = parts.packageDocument;
  for (const item of manifest) {
    if (!isRetained(parts, item)) item.element.parentNode?.removeChild(item.element);
  }
  for (const { element } of spine) {
    element.removeAttribute('media-overlay');
    element.setAttribute('media-type', XHTML_MEDIA_TYPE);
  }
  return strToU8(serializeXml(root));
}

/** Writes the file that members receive: well-formed UTF-8 documents, under the names that the manifest gives them. */
export async function writeNormalizedEpub(parts: EpubParts): Promise<Uint8Array> {
  const { archive, packageDocument } = parts;
  const files: Zippable = {
    mimetype: [strToU8('application/epub+zip'), { level: 0 }],
    [CONTAINER_PATH]: strToU8(serializeXml(await readXml(archive, CONTAINER_PATH))),
  };
  if (archive.hasFile(ENCRYPTION_PATH)) files[ENCRYPTION_PATH] = await archive.readFile(ENCRYPTION_PATH);
  for (const item of packageDocument.manifest) {
    if (isRetained(parts, item)) files[item.path] = await readNormalizedItem(parts, item);
  }
  files[packageDocument.path] = rewritePackageDocument(parts);
  return zipSync(files, { mtime: ENTRY_MODIFIED_TIME });
}
