import path from 'node:path';

import { titleYamlSchema } from '@/publishing/sources/metadata-schemas';
import { readYamlFile } from '@/publishing/sources/read-yaml';
import { writeEditorFiles } from '@/tests/support/editor-files';

function readTitleYaml(content: string | Uint8Array) {
  return readYamlFile(path.join(writeEditorFiles({ 'title.yaml': content }), 'title.yaml'), titleYamlSchema);
}

test.each(['utf8', 'utf16le'] as const)('reads a file saved on Windows as %s', async (encoding) => {
  expect(await readTitleYaml(Buffer.from('\ufeffname: Café\r\nprice: 5\r\n', encoding))).toEqual({
    name: 'Café',
    price: 5,
  });
});

test('asks for UTF-8 when a file is in a legacy encoding', async () => {
  await expect(readTitleYaml(Buffer.from('name: Café', 'latin1'))).rejects.toThrow(
    'title.yaml: text is not valid UTF-8',
  );
});

test.each([
  ['', {}],
  ['narrator:', {}],
  ['name:\u00a0Trust', { name: 'Trust' }],
  ['name: 2.10', { name: '2.10' }],
  ['authors: Martin Luther King, Jr.', { authors: ['Martin Luther King, Jr.'] }],
  ['topics: Trust, New managers', { topics: ['Trust', 'New managers'] }],
  ['price: 9,99', { price: 9.99 }],
  ['price: 5 # 50% off', { price: 5 }],
  ['synopsis: "The #1 guide"', { synopsis: 'The #1 guide' }],
  ['currency: eur', { currency: 'EUR' }],
  ['minTier: { ebook: None, audio: Explorer }', { minTier: { ebook: 'none', audio: 'explorer' } }],
])('reads "%s"', async (yaml, expectedFields) => {
  expect(await readTitleYaml(yaml)).toEqual(expectedFields);
});

test.each([
  ['price: 1,299', '"price" must be an amount such as 9.99'],
  ['price: $5', '"price" must be an amount such as 9.99'],
  ['minTier: { audio: visionary }', '"audio" must not be above "strategist"'],
  ['synopsis: The #1 guide', '"#" starts a comment and cuts this text'],
  ['id: My Book', '"id" must consist of lower-case letters, digits and hyphens'],
  ['topcs: [Trust]', 'title.yaml, line 1: "topcs" is not a key here'],
  ['id: book\nname: Trust: A Guide', 'title.yaml, line 2: this text contains ": "'],
  ['name: Trust: A Guide', 'put straight quotation marks around it'],
  ['id: book\nname:Trust\nprice: 5', 'line 2: this line has no key'],
  ['minTier:\n\tebook: none', 'line 2: this line is indented with a tab'],
  ['minTier: { audio: gold }', '"audio" must be one of none, explorer'],
])('refuses "%s" and names the cause', async (yaml, expectedMessage) => {
  await expect(readTitleYaml(yaml)).rejects.toThrow(expectedMessage);
});
