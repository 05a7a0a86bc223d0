import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useServices } from '@/contexts/ServicesContext';
import type { CatalogItem } from '@/domain/catalog/catalog';
import type { Highlight } from '@/domain/sync/records';
import { formatHighlightsAsMarkdown } from '@/services/library/highlight-export';

export function useMarkdownExport(
  itemById: ReadonlyMap<string, CatalogItem>,
): UseMutationResult<void, Error, readonly Highlight[]> {
  const { contentFiles, toasts } = useServices();
  return useMutation({
    async mutationFn(highlights) {
      const content = formatHighlightsAsMarkdown(highlights, itemById);
      await contentFiles.shareGeneratedFile({
        name: 'Cairnway highlights',
        extension: 'md',
        content,
        encoding: 'utf8',
      });
    },
    onError: () => toasts.showError('Couldn’t export your highlights. Please try again.'),
  });
}

/** Shares a picture of the view in `cardRef`. */
export function useQuoteImageSharing(
  cardRef: RefObject<ComponentRef<typeof View> | null>,
): UseMutationResult<void, Error, void> {
  const { contentFiles, logger } = useServices();
  return useMutation({
    async mutationFn() {
      const content = await captureRef(cardRef, { format: 'png', result: 'base64' });
      await contentFiles.shareGeneratedFile({ name: 'Cairnway quote', extension: 'png', content, encoding: 'base64' });
    },
    onError: (error) => logger.logWarning('quote image sharing failed', error),
  });
}
