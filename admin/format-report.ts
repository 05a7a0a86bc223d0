import type { CatalogItem } from '@/domain/catalog/catalog';
import { formatQuotation, type Report } from '@/domain/companion/companion';

/** A member's text must not send escape sequences to the terminal, or start a line of its own. */
function replaceControlCharacters(line: string): string {
  return line.replace(/\p{Cc}+/gu, ' ');
}

export function formatReport(
  { createdAt, reason, question, reply }: Report,
  items: readonly Pick<CatalogItem, 'id' | 'name'>[],
): string {
  const findItemName = (itemId: string): string => items.find(({ id }) => id === itemId)?.name ?? itemId;
  const lines = [
    `${new Date(createdAt).toISOString().slice(0, 10)}, ${reason}`,
    `  Question: ${question}`,
    `  Answer: ${reply.text}`,
    ...reply.citations.flatMap((citation) => [
      `  ${findItemName(citation.titleId)}, ${citation.chapterName}${citation.idea ? `: ${citation.idea.headline}` : ''}`,
      `    ${formatQuotation(citation)}`,
    ]),
    ...reply.recommendations.map(({ itemId }) => `  Recommended: ${findItemName(itemId)}`),
  ];
  return lines.map(replaceControlCharacters).join('\n');
}
