import { getPathKey } from './archive';
import { resolveHref } from './href';
import { findGuideTarget, type ManifestItem, type PackageDocument } from './package-document';
import type { Section } from './sections';
import { findElements, getElementText, getSemanticTypes } from './xml';

/** The cover page is the one that the book declares, or else a first page without text. */
function findCoverPage(sections: readonly Section[], guidePath: string | undefined): Section | undefined {
  const isDeclared = ({ item, body }: Section): boolean =>
    item.path === guidePath || getSemanticTypes(body).includes('cover') || /(^|\/)cover\.\w+$/i.test(item.path);
  return sections.find(isDeclared) ?? sections.slice(0, 1).find(({ body }) => getElementText(body) === '');
}

function findPageImagePath({ item, body }: Section): string | undefined {
  const [image] = [...findElements(body, 'img'), ...findElements(body, 'image')];
  const href = image?.getAttribute('src') ?? image?.getAttribute('xlink:href') ?? image?.getAttribute('href');
  return href ? resolveHref(href, item.path).path : undefined;
}

export function findCoverItem(
  packageDocument: PackageDocument,
  sections: readonly Section[],
): ManifestItem | undefined {
  const { root, manifest } = packageDocument;
  const guidePath = findGuideTarget(packageDocument, 'cover')?.path;
  const images = manifest.filter((item) => item.mediaType.startsWith('image/'));
  const epub2Meta = findElements(root, 'meta').find((meta) => meta.getAttribute('name') === 'cover');
  const coverPage = findCoverPage(sections, guidePath);
  const pageImagePath = coverPage && findPageImagePath(coverPage);
  return (
    images.find((image) => image.properties.includes('cover-image')) ??
    images.find((image) => image.id === epub2Meta?.getAttribute('content')) ??
    images.find((image) => image.path === guidePath) ??
    images.find((image) => /(^|\/)cover\.\w+$/i.test(image.path)) ??
    images.find((image) => getPathKey(image.path) === getPathKey(pageImagePath ?? ''))
  );
}
