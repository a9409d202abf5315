const backHandlers: (() => void)[] = [];

// In the capture phase, since text inputs keep their key events to themselves.
document.addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && backHandlers.at(-1)?.(),
  true,
);

/** Escape dismisses the topmost overlay, and the focus then returns to the button that opened it. */
export function takeKeys(onBack: () => void): () => void {
  const opener = document.activeElement;
  backHandlers.push(onBack);
  return () => {
    backHandlers.splice(backHandlers.indexOf(onBack), 1);
    // The screen beneath stays inert until the next render.
    requestAnimationFrame(() => {
      if (opener instanceof HTMLButtonElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    });
  };
}
