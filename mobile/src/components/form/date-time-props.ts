export type DateTimeInputProps = {
  label: string;
  /** A `date` is `2027-03-23` and a `time` is `20:00`: what a calendar and a clock show, in no zone. */
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
};
