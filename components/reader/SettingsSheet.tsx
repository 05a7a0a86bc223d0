import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RADII, SIZES } from '@/constants/layout';
import { READER_THEMES } from '@/constants/reader';
import { useServices } from '@/contexts/ServicesContext';
import { useReaderTheme } from '@/hooks/reader/use-reader-theme';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import {
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  READER_FONT_NAMES,
  READER_THEME_NAMES,
  type ReaderThemeName,
} from '@/services/reader/reader-settings';

import { SettingSlider } from './SettingSlider';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FONT_OPTIONS = READER_FONT_NAMES.map((name) => ({ value: name, label: name }));
const MODE_OPTIONS = [
  { value: 'pages', label: 'Pages' },
  { value: 'scroll', label: 'Scroll' },
] as const;

function ThemeOption({ name, onPress }: { name: ReaderThemeName; onPress(): void }): ReactElement {
  const styles = useStyles();
  const theme = READER_THEMES[name];
  const isSelected = useReaderTheme() === theme;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.theme, isSelected && styles.selectedTheme, { backgroundColor: theme.colors.page }]}
      onPress={onPress}
    >
      <Text isCompact variant="smallTitle" style={{ color: theme.colors.text }}>
        {theme.label}
      </Text>
    </Touchable>
  );
}

export function SettingsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { readerSettings } = useServices();
  const settings = useStore(readerSettings.store);

  return (
    <Sheet isTitleHidden isDimmed={false} title="Reader settings" gap="md" onClose={onClose}>
      <Row role="radiogroup" aria-label="Theme" gap="md">
        {READER_THEME_NAMES.map((themeName) => (
          <ThemeOption key={themeName} name={themeName} onPress={() => readerSettings.updateSettings({ themeName })} />
        ))}
      </Row>
      <SegmentedControl
        label="Font"
        options={FONT_OPTIONS}
        value={settings.fontName}
        onChange={(fontName) => readerSettings.updateSettings({ fontName })}
      />
      <SettingSlider
        label="Size"
        range={FONT_SIZE_RANGE}
        value={settings.fontSizePt}
        valueText={`${settings.fontSizePt} pt`}
        onChange={(fontSizePt) => readerSettings.updateSettings({ fontSizePt })}
      />
      <SettingSlider
        label="Line spacing"
        range={LINE_SPACING_RANGE}
        value={settings.lineSpacing}
        valueText={settings.lineSpacing.toFixed(1)}
        onChange={(lineSpacing) => readerSettings.updateSettings({ lineSpacing })}
      />
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={settings.mode}
        onChange={(mode) => readerSettings.updateSettings({ mode })}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  theme: {
    flex: 1,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.cardBorder,
  },
  selectedTheme: { borderWidth: 2, borderColor: palette.accent },
}));
