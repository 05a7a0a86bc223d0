import type { Node, Text } from '@xmldom/xmldom';
import { parse, toRange } from 'foliate-js/epubcfi.js';

import { getSectionIndex } from '@/domain/reader/cfi';
import type { Book } from '@/epub/read-epub';
import { TextIndex } from '@/epub/text-index';
import { readXhtml } from '@/epub/xhtml';
import { findElements, getSemanticTypes } from '@/epub/xml';

/** Resolves a range with the Reader's CFI library, and returns its text without note references. */
export async function readCfiText(book: Book, cfiRange: string) {
  const { root } = await readXhtml(book.archive, book.sectionPaths[getSectionIndex(cfiRange)]!);
  const body = findElements(root, 'body')[0]!;
  for (const link of findElements(body, 'a')) {
    if (getSemanticTypes(link).includes('noteref')) (link.firstChild as Text).deleteData(0, Infinity);
  }

  const textIndex = new TextIndex<Node>(body);
  const offsets: number[] = [];
  const addBoundary = (node: Node, offset: number) => offsets.push(textIndex.getCharacterOffset({ node, offset }));
  // xmldom has no Range.
  const document = Object.assign(body.ownerDocument!, {
    createRange: () => ({ setStart: addBoundary, setEnd: addBoundary }),
  });
  toRange(document as unknown as Document, parse(cfiRange.replace(/\(.*?!/, '(')));
  return body.textContent!.slice(...offsets);
}
