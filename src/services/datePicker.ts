import type { ComponentType } from 'react';
import type { IsoDate } from '../domain/dates/isoDate';

export interface DatePickerProps {
  label: string;
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onPick(date: IsoDate): void;
  onDismiss(): void;
}

/** Mounted below its field while the gardener picks a date: a dialog on Android, a sheet on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;
