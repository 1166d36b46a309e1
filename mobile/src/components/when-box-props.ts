export interface WhenBoxProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no zone. Empty until chosen. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}
