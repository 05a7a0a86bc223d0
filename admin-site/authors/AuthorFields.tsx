import { Box, Card, Group, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { AuthorValues } from './author-form';
import { AuthorPortrait } from './AuthorPortrait';
import { SITE_SIZES } from '../theme/sizes';
import { TextareaField, TextField } from '../ui/FormFields';
import { ImageField } from '../uploads/ImageField';

export function AuthorFields(): ReactElement {
  const name = useWatch<AuthorValues, 'name'>({ name: 'name' });
  return (
    <Card>
      <Group align="flex-start" gap="lg" wrap="nowrap">
        <Stack flex={1} miw={0}>
          <TextField name="name" label="Name" description="Appears on all of their titles and courses." />
          <TextareaField name="bio" label="Biography" minRows={6} maxRows={14} />
        </Stack>
        <Box w={SITE_SIZES.portraitColumnWidth} pt="lg">
          <ImageField
            name="portrait"
            noun="portrait"
            renderPreview={(url) => <AuthorPortrait name={name} url={url} size={SITE_SIZES.portraitSize} />}
          />
        </Box>
      </Group>
    </Card>
  );
}
