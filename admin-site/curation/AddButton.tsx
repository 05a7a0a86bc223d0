import { Button, type ButtonProps } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';

export function AddButton(props: ButtonProps & { onClick(): void }): ReactElement {
  return <Button variant="default" leftSection={<IconPlus size={ICON_SIZES.sm} aria-hidden />} {...props} />;
}
