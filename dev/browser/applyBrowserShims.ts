import { TextInput } from 'react-native';

// On a phone, a covered screen keeps its layout. With display: none, FlashList would measure every row as 0 high
// and render all of them.
const PAGE_STYLES = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
  textarea { resize: none !important; field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
`;

const DRAG_THRESHOLD_PX = 20;

/** Closes the gaps between React Native for Web and a phone that the app's libraries run into. */
export function applyBrowserShims() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLES }));

  // The sheet library's text input calls currentlyFocusedInput on blur, and getScrollableNode to identify itself.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(HTMLElement.prototype, {
    getScrollableNode() {
      return this;
    },
  });

  suppressClickAfterDrag();
}

/** On a phone, a swipe cancels the press under the finger. */
function suppressClickAfterDrag() {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX) event.stopPropagation();
    },
    { capture: true },
  );
}
