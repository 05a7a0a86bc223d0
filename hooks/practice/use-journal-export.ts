import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Commitment } from '@/domain/practice/commitment';
import { formatJournalAsMarkdown } from '@/services/practice/journal-export';

export function useJournalExport(): UseMutationResult<void, Error, readonly Commitment[]> {
  const { contentFiles, toasts } = useServices();
  return useMutation({
    async mutationFn(commitments) {
      const content = formatJournalAsMarkdown(commitments);
      await contentFiles.shareGeneratedFile({ name: 'Cairnway journal', extension: 'md', content, encoding: 'utf8' });
    },
    onError: () => toasts.showError('Couldn’t export your journal. Please try again.'),
  });
}
