import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user has set text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A size in points for text that no class styles. Phones apply the user's setting themselves. */
export function textSize(points: number): number {
  return points;
}
