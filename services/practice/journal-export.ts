import type { Commitment } from '@/domain/practice/commitment';

import { OUTCOME_NAMES } from './practice-wording';
import { escapeMarkdown, formatParagraphs } from '../share/markdown';

function formatCommitmentBlocks({ action, localDate, outcome, note, source }: Commitment): string[] {
  const origin = [source.itemName, source.sectionName].filter(Boolean).join(' · ');
  return [
    `## ${escapeMarkdown(action)}`,
    `${localDate} · ${outcome === null ? 'Open' : OUTCOME_NAMES[outcome]}`,
    formatParagraphs(source.passage, '> '),
    origin && `**From:** ${escapeMarkdown(origin)}`,
    note && `**Note:** ${formatParagraphs(note)}`,
  ].filter(Boolean);
}

export function formatJournalAsMarkdown(commitments: readonly Commitment[]): string {
  return `${['# Practice journal', ...commitments.flatMap(formatCommitmentBlocks)].join('\n\n')}\n`;
}
