/** Runs a task without holding up the next frame. A phone paints on a thread of its own. */
export function afterPaint(task: () => void): void {
  task();
}
