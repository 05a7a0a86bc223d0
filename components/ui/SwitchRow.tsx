import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'description' | 'icon'>;

export function SwitchRow({ description, icon, ...props }: SwitchRowProps): ReactElement {
  return <ListRow label={props.label} description={description} icon={icon} accessory={<Switch {...props} />} />;
}
