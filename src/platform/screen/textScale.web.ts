const USUAL_ROOT_SIZE = 16;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

export function useTextScale(): number {
  return scale;
}

export function textSize(points: number): number {
  return points * scale;
}
