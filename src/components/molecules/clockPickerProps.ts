export interface ClockPickerProps {
  title: string;
  /** Minutes since midnight. */
  initial: number;
  onChoose: (minutes: number) => void;
  onClose: () => void;
}
