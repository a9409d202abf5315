import { dismissTopOverlay, followOverlay } from './backButton.web';

const TAB_STOPS = ':is(button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

/** Where the last key was pressed, or null since a tap. A sheet blurs its field before it asks. */
let keyTarget: Element | null = null;
/** Where the focus is about to return. A sheet that takes another's place inherits it. */
let pendingReturn: Element[] | null = null;

// In the capture phase, since text inputs keep their key events to themselves.
document.addEventListener(
  'keydown',
  ({ key }) => {
    keyTarget = document.activeElement;
    if (key === 'Escape') dismissTopOverlay();
  },
  true,
);
document.addEventListener('pointerdown', () => (keyTarget = null), true);

function withAncestors(element: Element | null): Element[] {
  return element ? [element, ...withAncestors(element.parentElement)] : [];
}

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || !!activeElement.closest('[inert]');
}

/** So that a screen reader announces the dialog, and Tab starts at its top. */
function focusDialog(): void {
  const dialog = [...document.querySelectorAll<HTMLElement>('[role=dialog]')].at(-1);
  if (!dialog || !isFocusLost()) return;
  dialog.tabIndex = -1;
  dialog.style.outline = 'none';
  dialog.focus({ preventScroll: true });
}

/** Focuses the opener or, where that has gone, the first control in what was around it. */
function focusNearest([opener, ...ancestors]: Element[]): void {
  if (opener === document.body || !isFocusLost()) return;
  // For a finger, a field would bring up the screen's keyboard unasked.
  if (!keyTarget && !(opener instanceof HTMLButtonElement && opener.isConnected)) return;
  const nearest = opener?.isConnected
    ? opener
    : ancestors.flatMap((part) => (part.isConnected && part.querySelector(TAB_STOPS)) || [])[0];
  if (nearest instanceof HTMLElement) nearest.focus({ preventScroll: !keyTarget });
}

/** The topmost overlay takes the focus. Escape dismisses it, and the focus then goes back. */
export function takeKeys(onBack: () => void): () => void {
  const origin = pendingReturn ?? withAncestors(isFocusLost() ? keyTarget : document.activeElement);
  pendingReturn = null;
  const forget = followOverlay(onBack);
  // Both wait a frame: an overlay is drawn, and the screen beneath uncovered, by the next render.
  requestAnimationFrame(focusDialog);
  return () => {
    forget();
    pendingReturn ??= origin;
    requestAnimationFrame(() => {
      if (pendingReturn === origin) pendingReturn = null;
      focusNearest(origin);
    });
  };
}
