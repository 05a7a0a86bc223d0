import { NO_ENTITLEMENTS } from '@/domain/billing/entitlements';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { Message, Prompt, Reply, ScopeSelection } from '@/domain/companion/companion';
import { CatalogIndex } from '@/functions/src/catalog/catalog-index';
import { createOutline } from '@/functions/src/catalog/outline';
import { buildIndex } from '@/functions/src/companion/indexing/build-index';
import { extractGuideText, type ItemText } from '@/functions/src/companion/indexing/item-text';
import { createTitleSketch } from '@/functions/src/companion/indexing/term-sketch';
import { composeReply } from '@/functions/src/companion/replies/compose-reply';
import { createReplyContext, NEW_LEARNER, type ReplySources } from '@/functions/src/companion/replies/reply-context';
import { TitleIndex } from '@/functions/src/companion/retrieval/title-index';

const EMPTY_TEXT: ItemText = { chapters: [], sentences: [], guide: null };

/** What the companion answers a Strategist from, with the indexes in memory instead of Firestore and the object store. */
export function createMemorySources(entries: readonly { item: TitleOrCourse; text?: ItemText }[]): ReplySources {
  const items = entries.map(({ item, text = EMPTY_TEXT }) => ({ ...item, index: buildIndex(text) }));
  const indexById = new Map(items.map(({ id, index, topics }) => [id, new TitleIndex(index, topics)]));
  const guideIndexById = new Map(
    items.map(({ id, index, topics }) => [id, new TitleIndex(buildIndex(extractGuideText(index)), topics)]),
  );
  const sketchById = new Map(items.map(({ id, index }) => [id, createTitleSketch(index)]));
  return {
    catalog: new CatalogIndex(entries.map(({ item }) => item)),
    outlines: new Map(items.map((item) => [item.id, createOutline(item, item.index.guide)])),
    entitlements: { ...NO_ENTITLEMENTS, plan: 'strategist' },
    learner: NEW_LEARNER,
    indexLoader: {
      loadIndex: async ({ id }) => indexById.get(id)!,
      loadGuideIndex: async ({ id }) => guideIndexById.get(id)!,
      loadSketches: async () => sketchById,
    },
  };
}

/** Sends the messages in one thread and returns the last reply. A function picks a prompt from the previous reply. */
export async function askInThread(
  sources: ReplySources,
  selection: ScopeSelection,
  ...messages: (string | ((previousReply: Reply) => Prompt))[]
) {
  const context = createReplyContext(sources, selection);
  const history: Message[] = [];
  let reply: Reply | undefined;
  for (const message of messages) {
    const prompt = typeof message === 'string' ? { text: message } : message(reply!);
    reply = await composeReply(context, prompt, history);
    history.push(
      { ...prompt, id: 'question', role: 'user' },
      { ...reply, id: 'reply', role: 'assistant', isReported: false },
    );
  }
  return reply!;
}
