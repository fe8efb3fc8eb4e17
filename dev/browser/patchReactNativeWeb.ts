import { TextInput } from 'react-native';

const STYLES = `
  /* The app's text fields draw their own focus indicator. */
  input:focus, textarea:focus { outline: none; }
  /* A covered screen keeps its layout, as on a phone; at zero height FlashList mounts every row. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;
const MAX_CLICK_DISTANCE_PX = 20;

/** BottomSheetTextInput calls these two methods, which react-native-web lacks. */
function addSheetInputMethods(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  Object.assign(HTMLInputElement.prototype, {
    getNativeScrollRef() {
      return this;
    },
  });
}

/** A browser scrolls a sheet's clipping container to reveal an input while the sheet slides in. */
function preventSheetContainerScroll(): void {
  addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof HTMLElement) || !target.querySelector('[role="dialog"]')) return;
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    true,
  );
}

/** A mouse drag ends with a click event, which would open the row that it swiped. */
function suppressClickAfterDrag(): void {
  let pointerDownX = 0;
  addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true);
  addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.abs(event.clientX - pointerDownX);
      if (isPointerClick && distance > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
    },
    true,
  );
}

export function patchReactNativeWeb(): void {
  addSheetInputMethods();
  preventSheetContainerScroll();
  suppressClickAfterDrag();
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLES }));
}
