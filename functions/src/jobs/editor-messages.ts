import { ApiError } from '@/domain/api/api-error';
import { getErrorMessage } from '@/domain/common/error-message';

/** Replacements for the refusals whose message names an ID or a YAML key. */
const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  format_removed:
    'This title already has an ebook or audio that these files lack, and buyers own both. Its Files tab replaces one and keeps the other.',
  revision_conflict: 'Another editor has changed its files meanwhile. Open it, and make your change again.',
  already_released: 'It was listed while this ran. Try again, then review the new version.',
  lesson_conflict:
    'A lesson is missing or has another lesson’s narration, so members would lose their progress. Change the lessons on the course’s Files tab, and move a lesson instead of its files.',
  id_in_use: 'A title and a course cannot have the same name and first author.',
  item_too_large: 'It has too many chapters, lessons or attachments.',
  internal: 'Something went wrong on the server. Try again.',
  unavailable: 'The server is busy. Try again.',
};

/** Replacements for the messages of `publishing/` that address the user of the command. A test triggers each one. */
const MESSAGE_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [
    /.*install ffmpeg.*/,
    'Audio needs the program ffmpeg, which the server does not have. Ask for it to be installed, then try again.',
  ],
  [
    /^the files do not state "(name|authors)".*/,
    'The files do not say what the title is called and who wrote it. Choose them again under New title, and fill both in.',
  ],
  [/^(this \w+ is already published as .*?)\. To correct.*/, '$1. Open it to correct it or replace its files.'],
  [/^".*" holds no EPUB.*/, 'None of these files is an EPUB, audio or a course.'],
  [/^id ".*" is also that of (".*");.*/, 'It has the same name and author as $1.'],
  [/^upload to .*/, 'The file storage did not answer. Try again.'],
  [/\d+ bytes; the limit/, 'too large; the limit'],
];

/** Rewords a message of `publishing/` or of an admin route as a sentence for the site. */
export function rewordMessage(message: string): string {
  const text = MESSAGE_REPLACEMENTS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    message.trim(),
  );
  const startsWithFileName = /^[^:]+\.\w+[:,]/.test(text);
  const sentence = startsWithFileName ? text : text.charAt(0).toUpperCase() + text.slice(1);
  return /[.?]$/.test(sentence) ? sentence : `${sentence}.`;
}

export function describeFailure(error: unknown): string {
  return (error instanceof ApiError && MESSAGE_BY_ERROR_CODE[error.code]) || rewordMessage(getErrorMessage(error));
}
