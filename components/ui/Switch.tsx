import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { usePalette } from '@/contexts/PaletteContext';

export interface SwitchProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, disabled, onChange }: SwitchProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeSwitch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={PALETTES.light.elevatedFill}
      trackColor={{ true: palette.accent, false: palette.tertiaryText }}
    />
  );
}
