import type { Element } from '@xmldom/xmldom';

import type { EpubArchive } from './archive';
import { type LinkTarget, resolveHref } from './href';
import { findGuideTarget, type PackageDocument } from './package-document';
import { readXhtml } from './xhtml';
import { findChildren, findElements, getElementText, getSemanticTypes, readXml } from './xml';

export const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';

export interface TocEntry {
  name: string;
  depth: number;
  target: LinkTarget;
}

interface Navigation {
  toc: TocEntry[];
  /** Where the publisher says that the main text starts. */
  bodyTarget: LinkTarget | null;
}

function parseNavList(parent: Element, path: string, depth: number): TocEntry[] {
  const list = findElements(parent, 'ol')[0] ?? findElements(parent, 'ul')[0];
  if (!list) return [];
  return findChildren(list, 'li').flatMap((item) => {
    // A heading without a link of its own points to its first descendant's target.
    const href = findElements(item, 'a')
      .find((link) => link.hasAttribute('href'))
      ?.getAttribute('href');
    if (!href) return [];
    const entry = { name: getElementText(findChildren(item)[0]), depth, target: resolveHref(href, path) };
    return [entry, ...parseNavList(item, path, depth + 1)];
  });
}

function parseNavDocument(root: Element, path: string): Navigation {
  const navs = findElements(root, 'nav');
  const tocNav = navs.find((nav) => getSemanticTypes(nav).includes('toc')) ?? navs[0];
  const bodyHref = navs
    .filter((nav) => getSemanticTypes(nav).includes('landmarks'))
    .flatMap((nav) => findElements(nav, 'a'))
    .find((link) => getSemanticTypes(link).includes('bodymatter'))
    ?.getAttribute('href');
  return {
    toc: tocNav ? parseNavList(tocNav, path, 0) : [],
    bodyTarget: bodyHref ? resolveHref(bodyHref, path) : null,
  };
}

function parseNavPoints(parent: Element, path: string, depth: number): TocEntry[] {
  return findChildren(parent, 'navPoint').flatMap((point) => {
    const name = getElementText(findChildren(point, 'navLabel')[0]);
    const target = resolveHref(findChildren(point, 'content')[0]?.getAttribute('src') ?? '', path);
    return [{ name, depth, target }, ...parseNavPoints(point, path, depth + 1)];
  });
}

async function readNcxToc(archive: EpubArchive, { manifest }: PackageDocument): Promise<TocEntry[]> {
  const ncx = manifest.find((item) => item.mediaType === NCX_MEDIA_TYPE && archive.hasFile(item.path));
  if (!ncx) return [];
  return findChildren(await readXml(archive, ncx.path), 'navMap').flatMap((map) => parseNavPoints(map, ncx.path, 0));
}

/** Reads the EPUB 3 navigation document, and the EPUB 2 NCX and guide for whatever it lacks. */
export async function readNavigation(archive: EpubArchive, packageDocument: PackageDocument): Promise<Navigation> {
  const item = packageDocument.manifest.find(
    ({ properties, path }) => properties.includes('nav') && archive.hasFile(path),
  );
  const navigation = item && parseNavDocument((await readXhtml(archive, item.path)).root, item.path);
  return {
    toc: navigation?.toc.length ? navigation.toc : await readNcxToc(archive, packageDocument),
    bodyTarget: navigation?.bodyTarget ?? findGuideTarget(packageDocument, 'text'),
  };
}
