/** As both pads' libraries give it, in points of the screen. */
export interface Stroke {
  points: { x: number; y: number }[];
}

/** Less than a small cross needs, and more than a finger slips in a tap. */
const LEAST_REACH = 16;

function reach({ points: [first, ...rest] }: Stroke): number {
  return first ? Math.max(0, ...rest.map(({ x, y }) => Math.hypot(x - first.x, y - first.y))) : 0;
}

/** Taps leave dots, and no number of those is a signature. */
export function isWriting(strokes: readonly Stroke[]): boolean {
  return strokes.some((stroke) => reach(stroke) >= LEAST_REACH);
}
