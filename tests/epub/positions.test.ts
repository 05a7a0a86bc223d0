import type { Node } from '@xmldom/xmldom';
import fc from 'fast-check';
import { fromRange } from 'foliate-js/epubcfi.js';

import { CfiBuilder } from '@/epub/cfi-builder';
import { TextIndex } from '@/epub/text-index';
import { findElements, parseXml } from '@/epub/xml';
import { buildXhtml } from '@/tests/support/epub-builder';

const { markup: markupArbitrary } = fc.letrec<{ markup: string; element: string }>((tie) => ({
  markup: fc
    .array(
      fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom('text', ' ', '<br/>', '<![CDATA[data]]>', '<!--note-->'),
        tie('element'),
      ),
      { maxLength: 5 },
    )
    .map((parts) => parts.join('')),
  element: fc
    .tuple(fc.constantFrom('', ' id="a"', ' id="b[1],c"'), tie('markup'))
    .map(([id, markup]) => `<span${id}>${markup}</span>`),
}));

function parseSection(markup: string) {
  const root = parseXml(buildXhtml(markup), { isStrict: true });
  const body = findElements(root, 'body')[0]!;
  return { root, body, textIndex: new TextIndex<Node>(body) };
}

test("a range has the same CFI as in the Reader's foliate-js", () => {
  const property = fc.property(markupArbitrary, fc.nat(), fc.nat(), (markup, startSeed, lengthSeed) => {
    const { root, textIndex } = parseSection(`${markup}end`);
    // foliate-js reads the `id` property, which xmldom lacks.
    for (const element of findElements(root, '*')) Object.assign(element, { id: element.getAttribute('id') });
    const startOffset = startSeed % textIndex.characterCount;
    const start = textIndex.findPosition(startOffset, 'start')!;
    const end = textIndex.findPosition(startOffset + 1 + (lengthSeed % 30), 'end')!;
    const range = {
      startContainer: start.node,
      startOffset: start.offset,
      endContainer: end.node,
      endOffset: end.offset,
    };

    expect(new CfiBuilder<Node>(root).createRangeCfi(start, end)).toBe(fromRange(range as unknown as Range));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a character offset survives conversion to a position and back', () => {
  const property = fc.property(markupArbitrary, fc.nat(), (markup, offsetSeed) => {
    const { textIndex } = parseSection(`${markup}end`);
    const offset = offsetSeed % (textIndex.characterCount + 1);

    expect(textIndex.getCharacterOffset(textIndex.findPosition(offset)!)).toBe(offset);
  });

  fc.assert(property, { seed: 1 });
});

test('a position between elements counts the text before it', () => {
  const { body, textIndex } = parseSection('<p>One</p><p>Three</p>');

  expect([0, 1, 2].map((offset) => textIndex.getCharacterOffset({ node: body, offset }))).toEqual([0, 3, 8]);
});

test.each([
  ['start', 'Three'],
  ['end', 'One'],
] as const)('the %s of a range between two text nodes is in "%s"', (boundary, expectedText) => {
  const { textIndex } = parseSection('<p>One</p><p>Three</p>');

  expect(textIndex.findPosition(3, boundary)?.node.nodeValue).toBe(expectedText);
});

test('a section without text has no position', () => {
  expect(parseSection('<img src="cover.png"/>').textIndex.findPosition(0)).toBeNull();
});
