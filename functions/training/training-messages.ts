import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MESSAGE_DIRECTORY = path.join(__dirname, 'messages');
const FOLLOW_UP_SEPARATOR = ' >> ';

export interface TrainingMessage {
  classId: string;
  text: string;
  /** The message that `text` follows up. */
  previousText: string | undefined;
}

/** Reads `messages/<classId>.txt`, where a line is a message or `earlier message >> follow-up`. */
export function readTrainingMessages(): TrainingMessage[] {
  return readdirSync(MESSAGE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) =>
      readFileSync(path.join(MESSAGE_DIRECTORY, fileName), 'utf8')
        .split('\n')
        .filter((line) => line.trim())
        .map((line) => {
          const [text = '', previousText] = line.trim().split(FOLLOW_UP_SEPARATOR).reverse();
          return { classId: path.basename(fileName, '.txt'), text, previousText };
        }),
    );
}
