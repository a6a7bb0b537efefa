import type { DateTimeInputProps } from './date-time-props';

/** The browser's own date and time pickers. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className="h-[52px] w-full min-w-0 appearance-none rounded-field border border-solid border-line bg-row px-3 font-regular text-[16px] text-ink outline-none focus:border-accent"
    />
  );
}
