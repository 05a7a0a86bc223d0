import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, disabled, onChange, ...props }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const control = (
    <Switch
      // The native switch ignores `aria-label`.
      accessibilityLabel={props.label}
      value={isOn}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={PALETTES.light.elevatedFill}
      trackColor={{ true: palette.accent, false: palette.tertiaryText }}
    />
  );
  return <ListRow accessory={control} {...props} />;
}
