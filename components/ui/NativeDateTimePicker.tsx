import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/PaletteContext';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

/** Uses the imperative API, because the library's component resets the dialog whenever a callback's identity changes. */
function AndroidDialog({ mode, value, minimumDate, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function InlinePicker({ mode, value, minimumDate, onChange }: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      accentColor={palette.accent}
      themeVariant={palette.name}
      style={styles.picker}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : InlinePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
