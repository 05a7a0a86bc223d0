import { Center } from '@mantine/core';
import { IconPhoto } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { createDownloadUrlEndpoint } from '@/domain/admin/admin-endpoints';

import type { StoredFile } from './course-outline';
import classes from './courses.module.css';
import { useEndpointQuery } from '../hooks/use-endpoint-query';

/** Undefined until the URL is signed, and after a failure, which leaves only the preview out. */
function useFileUrl(file: StoredFile | null): string | undefined {
  const query = { fileKey: file?.fileKey ?? '' };
  // A refetch would restart the player. With a `gcTime` of 0, each mount gets a URL that has not expired.
  const options = { enabled: file !== null, staleTime: 'static', gcTime: 0 } as const;
  return useEndpointQuery(createDownloadUrlEndpoint, { query }, options).data?.url;
}

export function SlidePreview({ file }: { file: StoredFile | null }): ReactElement {
  const url = useFileUrl(file);
  return (
    <Center className={classes.slide} c="dimmed">
      {url ? <img src={url} alt="The lesson’s slide" /> : <IconPhoto size={ICON_SIZES.lg} aria-hidden />}
    </Center>
  );
}

export function NarrationPreview({ file }: { file: StoredFile }): ReactElement {
  return <audio className={classes.player} controls preload="metadata" aria-label="Narration" src={useFileUrl(file)} />;
}
