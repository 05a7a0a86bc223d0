import type { ReactElement } from 'react';

import { Icon } from '../ui/Icon';

/** Marks a chapter or a lesson that lies outside a sample. The row's own label says "locked". */
export function LockIcon(): ReactElement {
  return <Icon name="lock-closed" size="xs" color="goldText" />;
}
