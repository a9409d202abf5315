import { useTextScale } from '@/platform/screen/textScale';

const LARGE_TEXT = 1.3;

/** Whether text is so large that whatever stands beside it must make room. */
export function useIsLargeText(): boolean {
  return useTextScale() > LARGE_TEXT;
}
