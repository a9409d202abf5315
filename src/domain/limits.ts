export const LIMITS = {
  nameLength: 200,
  workTextLength: 20_000,
  rowsPerTab: 200,
  photosPerRecord: 100,
  pickedImageMegabytes: 50,
  odometer: 9_999_999,
  /** Whole currency units in an amount or a line total. */
  amount: 99_999_999,
  /** Whole kilometres or miles in one segment. */
  segmentDistance: 2_000,
  quantity: 9_999_999,
  breakMinutes: 1_440,
} as const;
