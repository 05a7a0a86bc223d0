import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Lesson } from '@/domain/catalog/catalog';
import { type Transcript, transcriptSchema } from '@/domain/media/timed-text';

interface LessonFiles {
  slideUri: string;
  transcript: Transcript;
}

export function useLessonFiles({ slideKey, transcriptKey }: Lesson): UseQueryResult<LessonFiles> {
  const { contentFiles, fileStore, queryKeys } = useServices();
  return useQuery({
    queryKey: queryKeys.getFilesKey([slideKey, transcriptKey]),
    queryFn: async () => {
      const [slidePath, transcript] = await Promise.all([
        contentFiles.getLocalPath(slideKey),
        contentFiles.readJson(transcriptKey, transcriptSchema),
      ]);
      return { slideUri: await fileStore.getUri(slidePath), transcript };
    },
    staleTime: Infinity,
    // The slide's file can leave the cache or the downloads once the lesson is closed.
    gcTime: 0,
  });
}
