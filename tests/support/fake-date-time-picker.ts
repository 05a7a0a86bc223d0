import { createElement } from 'react';

import type { DateTimePickerProps } from '@/services/device/date-time-picker';

/** Pick a value with `fireEvent(screen.getByLabelText('date picker'), 'change', value)`. */
export function FakeDateTimePicker({ mode, onChange }: DateTimePickerProps) {
  return createElement('View', { 'aria-label': `${mode} picker`, onChange });
}
