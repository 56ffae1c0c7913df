export interface DayFieldProps {
  label: string;
  emptyLabel: string;
  /** A local calendar date, `yyyy-MM-dd`. */
  value: string | null;
  onChange: (day: string | null) => void;
}
