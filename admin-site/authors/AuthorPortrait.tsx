import { Avatar } from '@mantine/core';
import type { ReactElement } from 'react';

interface AuthorPortraitProps {
  name: string;
  url: string | null;
  size?: number;
}

/** Decorative: the author's name must be shown beside it. */
export function AuthorPortrait({ name, url, size }: AuthorPortraitProps): ReactElement {
  return (
    <Avatar
      src={url}
      name={name.trim() || undefined}
      size={size}
      color="accent"
      ff="heading"
      alt=""
      imageProps={{ loading: 'lazy' }}
      aria-hidden
    />
  );
}
