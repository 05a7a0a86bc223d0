import { Text, type TextProps } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import classes from '../theme/components.module.css';

/** Small capitals above a group, as on the label of a field. */
export function SectionLabel(props: TextProps & { children: ReactNode }): ReactElement {
  return <Text className={classes.label} {...props} />;
}
