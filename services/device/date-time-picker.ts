import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange(value: Date): void;
  /** Called when the platform's dialog has closed. A picker that is drawn inline never calls it. */
  onClose(): void;
}

/** The platform's picker, which is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
