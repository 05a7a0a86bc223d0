import { type EpubArchive, getPathKey } from '../archive';
import { resolveHref } from '../href';
import type { ManifestItem } from '../package-document';

const ATTRIBUTE_REFERENCE_PATTERN = /\b(?:src|href|data)=(?:"([^"]*)"|'([^']*)')/g;
const CSS_REFERENCE_PATTERN = /url\(\s*["']?([^"')]*)|@import\s+["']([^"']*)/g;

/** Audio, video and scripts are never part of a sample. */
const ATTRIBUTE_TARGET_PATTERN = /\.(css|gif|jpe?g|png|svg|webp|avif)$|^(image\/|text\/css)/i;
/** A style sheet serves the whole book, so an image that it names may belong to any chapter. */
const CSS_TARGET_PATTERN = /\.(css|otf|ttf|woff2?)$|^(font\/|text\/css)/i;
const TEXT_RESOURCE_PATTERN = /\.(css|svg)$|^(image\/svg|text\/css)/i;

/** `pattern` matches a file extension or a media type, since either can be wrong in a manifest. */
function matchesType({ path, mediaType }: ManifestItem, pattern: RegExp): boolean {
  return pattern.test(path) || pattern.test(mediaType);
}

/** Returns the paths of the images, style sheets and fonts that the documents of `sourceByPath` need. */
export async function findReferencedResources(
  archive: EpubArchive,
  manifest: readonly ManifestItem[],
  sourceByPath: ReadonlyMap<string, string>,
): Promise<Set<string>> {
  const itemByPathKey = new Map(manifest.map((item) => [getPathKey(item.path), item]));
  const resourcePaths = new Set<string>();

  function listTargets(path: string, source: string, referencePattern: RegExp, typePattern: RegExp): ManifestItem[] {
    return [...source.matchAll(referencePattern)].flatMap(([, firstForm, secondForm]) => {
      const href = (firstForm ?? secondForm ?? '').replaceAll('&amp;', '&');
      const item = itemByPathKey.get(getPathKey(resolveHref(href, path).path));
      return item && archive.hasFile(item.path) && matchesType(item, typePattern) ? item : [];
    });
  }

  async function addTargets(path: string, source: string): Promise<void> {
    for (const item of [
      ...listTargets(path, source, ATTRIBUTE_REFERENCE_PATTERN, ATTRIBUTE_TARGET_PATTERN),
      ...listTargets(path, source, CSS_REFERENCE_PATTERN, CSS_TARGET_PATTERN),
    ]) {
      if (resourcePaths.has(item.path)) continue;
      resourcePaths.add(item.path);
      if (matchesType(item, TEXT_RESOURCE_PATTERN)) {
        await addTargets(item.path, new TextDecoder().decode(await archive.readFile(item.path)));
      }
    }
  }

  for (const [path, source] of sourceByPath) await addTargets(path, source);
  return resourcePaths;
}
