import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadEmbeddings } from './embedding-cache';
import { type EmbeddingLookup, trainSituationModel } from './train-situation-model';
import { readTrainingMessages, type TrainingMessage } from './training-messages';
import { SituationModel } from '../src/companion/situations/situation-model';

const MODEL_PATH = path.join(__dirname, '../src/companion/situations/model.json');
const FOLD_COUNT = 5;

/** Returns the share of `messages` whose class comes first in a model that was trained without them. */
function crossValidate(messages: readonly TrainingMessage[], getEmbeddings: EmbeddingLookup): number {
  let correctCount = 0;
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex += 1) {
    const trainingMessages = messages.filter((_, index) => index % FOLD_COUNT !== foldIndex);
    const model = new SituationModel(trainSituationModel(trainingMessages, getEmbeddings));
    for (const { classId, text } of messages.filter((_, index) => index % FOLD_COUNT === foldIndex)) {
      const classification = model.classifyText(text, getEmbeddings(text));
      if (classification.get(classId) === Math.max(...classification.values())) correctCount += 1;
    }
  }
  return correctCount / messages.length;
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: { 'cross-validate': { type: 'boolean' } } });
  const messages = readTrainingMessages();
  const getEmbeddings = await loadEmbeddings(messages.map(({ text }) => text));
  if (values['cross-validate']) {
    return console.log(
      JSON.stringify({ messageCount: messages.length, accuracy: crossValidate(messages, getEmbeddings) }),
    );
  }

  await writeFile(MODEL_PATH, JSON.stringify(trainSituationModel(messages, getEmbeddings)));
  console.log(`Trained on ${messages.length} messages`);
}

void runCommand();
