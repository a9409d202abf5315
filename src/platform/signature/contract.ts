import type { Ref } from 'react';

export interface SignaturePadHandle {
  clear(): void;
  /** A PNG of the ink on white, cut to the strokes. Null when nothing but dots is drawn. */
  read(): Promise<Uint8Array | null>;
}

/** The pad fills its parent. Keep it out of scroll views, which would take its strokes. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  onStrokeStart?: () => void;
}
