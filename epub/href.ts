import { posix } from 'node:path';
import { unescape } from 'node:querystring';

export interface LinkTarget {
  /** A decoded path from the root of the archive. */
  path: string;
  /** An element ID; empty when the link is to the whole document. */
  fragment: string;
}

/** Resolves a link found in the document at `basePath`. */
export function resolveHref(href: string, basePath: string): LinkTarget {
  // Unlike `decodeURIComponent`, `unescape` accepts a file name with a literal "%".
  const [relativePath = '', fragment = ''] = href.split('#').map((part) => unescape(part.trim()));
  const path = relativePath ? posix.resolve('/', posix.dirname(basePath), relativePath).slice(1) : basePath;
  return { path, fragment };
}
