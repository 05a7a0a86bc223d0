import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePalette } from '@/contexts/PaletteContext';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

const INPUTS = { date: { label: 'Date', pattern: 'yyyy-MM-dd' }, time: { label: 'Time', pattern: 'HH:mm' } };

/** Stands in for the phone's picker with the browser's own. */
export function BrowserDateTimePicker({ mode, value, minimumDate, onChange }: DateTimePickerProps): ReactElement {
  const palette = usePalette();
  const { label, pattern } = INPUTS[mode];

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={lightFormat(value, pattern)}
      min={minimumDate && lightFormat(minimumDate, pattern)}
      style={{
        height: SIZES.control,
        paddingInline: SPACING.lg,
        border: `1px solid ${palette.inputBorder}`,
        borderRadius: RADII.control,
        background: palette.surfaceFill,
        color: palette.primaryText,
        colorScheme: palette.name,
        fontFamily: TEXT_VARIANTS.body.fontFamily,
        fontSize: TEXT_VARIANTS.body.fontSize,
      }}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, value);
        if (target.validity.valid && isValid(date)) onChange(date);
      }}
    />
  );
}
