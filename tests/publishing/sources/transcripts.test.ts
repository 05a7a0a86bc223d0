import { parseWebVtt, splitPlainTranscript } from '@/publishing/sources/transcripts';

test('joins cues that break a sentence', () => {
  const source = 'WEBVTT\n\n00:01.000 --> 00:02.000\nAsk one\n\n00:02.000 --> 00:03.500\nmore\nquestion.';

  expect(parseWebVtt(source)).toEqual([{ text: 'Ask one more question.', startSec: 1, endSec: 3.5 }]);
});

test('splits a cue of two sentences', () => {
  expect(parseWebVtt('WEBVTT\n\n00:00.000 --> 00:04.000\nStop. Wait.')).toEqual([
    { text: 'Stop.', startSec: 0, endSec: 2 },
    { text: 'Wait.', startSec: 2, endSec: 4 },
  ]);
});

test('keeps the cues of captions without punctuation', () => {
  const cues = [1, 2, 3].map((second) => `00:0${second}.000 --> 00:0${second + 1}.000\n${'and so on '.repeat(30)}`);

  expect(parseWebVtt(['WEBVTT', ...cues].join('\n\n')).map((sentence) => sentence.startSec)).toEqual([1, 2, 3]);
});

test('removes tags and expands entities', () => {
  const [sentence] = parseWebVtt('WEBVTT\n\n00:01.000 --> 00:02.000\n<v Ada>Q &amp; <00:01.500><i>A</i> &lt;live&gt;.');

  expect(sentence?.text).toBe('Q & A <live>.');
});

test('keeps text between a less-than sign and a greater-than sign', () => {
  const [sentence] = parseWebVtt('WEBVTT\n\n00:01.000 --> 00:02.000\nTeams of <8 and >3.');

  expect(sentence?.text).toBe('Teams of <8 and >3.');
});

test.each([
  ["YouTube's header lines", 'WEBVTT\nKind: captions\nLanguage: en\n\n00:01.000 --> 00:02.000\nAsk.'],
  ['an obsolete cue setting', 'WEBVTT\n\n00:01.000 --> 00:02.000 align:middle\nAsk.'],
])('accepts %s', (_variant, source) => {
  expect(parseWebVtt(source)).toEqual([{ text: 'Ask.', startSec: 1, endSec: 2 }]);
});

test('names the line of a malformed timestamp', () => {
  expect(() => parseWebVtt('WEBVTT\n\n00:00:01,000 --> 00:00:02,000\nAsk.')).toThrow('line 3: No decimal separator');
});

test('splits wrapped plain text at sentences and blank lines', () => {
  expect(splitPlainTranscript('Lesson one\n\nAsk one\nquestion. Then wait.\n')).toEqual([
    'Lesson one',
    'Ask one question.',
    'Then wait.',
  ]);
});
