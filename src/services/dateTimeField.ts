export interface DateTimeFieldProps {
  /** Names the control: "Send on" gives inputs labelled "Send on, date" and "Send on, time". */
  label: string;
  mode: 'date' | 'datetime';
  /** Milliseconds since 1970, shown in local time. */
  value: number;
  minimum?: number;
  onChange: (value: number) => void;
}
