const KEY_ROW_SELECTOR = '[data-testid="key-row"]';

/** Shows the focused field's key row, which otherwise needs a keyboard that a browser lacks. */
export function showKeyRow(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${KEY_ROW_SELECTOR} { display: flex !important; }
    [data-testid="key-row-anchor"] { transform: none !important; }`;
  document.head.append(style);
  // On a phone, a tap on a key leaves the focus in the field.
  document.addEventListener('mousedown', event => {
    if (event.target instanceof Element && event.target.closest(KEY_ROW_SELECTOR)) {
      event.preventDefault();
    }
  });
}
