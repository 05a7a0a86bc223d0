import { LRUCache } from 'lru-cache';

import { applyContext } from './context';
import { splitSentences } from './features';
import storedModel from './model.json';
import { encodeSentences } from './sentence-encoder';
import { type Classification, SituationModel } from './situation-model';

/** How many of a thread's latest messages decide its topic. */
const CONTEXT_MESSAGE_COUNT = 4;
/** Bounds the encoder's time. The term head still reads the whole message. */
const MAX_SENTENCE_COUNT = 16;

let model: SituationModel | undefined;

function getModel(): SituationModel {
  model ??= new SituationModel(storedModel);
  return model;
}

/** Each question of a thread classifies the earlier ones again. */
const classificationCache = new LRUCache<string, Classification>({
  max: 500,
  async fetchMethod(text) {
    const sentences = splitSentences(text).slice(0, MAX_SENTENCE_COUNT);
    return getModel().classifyText(text, sentences.length > 0 ? await encodeSentences(sentences) : []);
  },
});

/** Classifies by terms alone, without loading the sentence encoder. */
export function classifyQuery(text: string): Classification {
  return getModel().classifyText(text);
}

/** Classifies the last of `messages`, which are oldest first, in the context of those before it. */
export async function classifyConversation(messages: readonly string[]): Promise<Classification> {
  let classification: Classification = new Map();
  for (const text of messages.slice(-CONTEXT_MESSAGE_COUNT)) {
    classification = applyContext(await classificationCache.forceFetch(text), classification);
  }
  return classification;
}
