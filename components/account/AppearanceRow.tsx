import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

import { ListRow } from '../ui/ListRow';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';

const THEME_OPTIONS = [
  {
    preference: 'system',
    label: 'System',
    icon: 'phone-portrait-outline',
    description: 'Follows your device’s setting',
  },
  { preference: 'light', label: 'Light', icon: 'sunny-outline', description: 'Warm paper' },
  { preference: 'dark', label: 'Dark', icon: 'moon-outline', description: 'Deep forest green' },
] as const;

export function AppearanceRow(): ReactElement {
  const { appearance } = useServices();
  const { themePreference } = useStore(appearance.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = THEME_OPTIONS.find(({ preference }) => preference === themePreference);

  return (
    <>
      <ListRow icon="contrast" label="Appearance" value={selectedOption?.label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          {THEME_OPTIONS.map(({ preference, ...rowProps }) => (
            <OptionRow
              key={preference}
              isSelected={preference === themePreference}
              onPress={() => appearance.setThemePreference(preference)}
              {...rowProps}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
