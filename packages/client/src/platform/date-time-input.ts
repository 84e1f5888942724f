export interface DateTimeInputProps {
  /** The accessible name, such as "Start date". */
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock value with no time zone: `yyyy-MM-dd` for a date, `HH:mm` for a time. */
  value: string;
  /** Called with complete values only. */
  onChange: (value: string) => void;
  isInvalid?: boolean;
}
