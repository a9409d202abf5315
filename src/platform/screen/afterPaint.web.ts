import { flushSync } from 'react-dom';

const waiting: (() => void)[] = [];

function catchUp(): void {
  for (const task of waiting.splice(0)) flushSync(task);
}

// Whatever the user does next finds the tasks done and drawn, however quick it is.
for (const type of [
  'keydown',
  'beforeinput',
  'pointerdown',
  'click',
  'popstate',
  'visibilitychange',
])
  addEventListener(type, catchUp, true);

// A button also loses the focus when a redraw removes it, which is no act of the user's.
addEventListener('blur', ({ target }) => target instanceof HTMLButtonElement || catchUp(), true);

/** A browser paints on the thread that runs the app, so the task waits for one frame. */
export function afterPaint(task: () => void): void {
  waiting.push(task);
  requestAnimationFrame(() => setTimeout(catchUp));
}
