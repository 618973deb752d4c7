/** Shows the focused field's key row, which otherwise needs a keyboard that a browser lacks. */
export function showKeyRow(): void {
  const style = document.createElement('style');
  style.textContent = `
    [data-testid="key-row"] { display: flex !important; }
    [data-testid="key-row-anchor"] { transform: none !important; }`;
  document.head.append(style);
  // On a phone, a tap on a button leaves the focus in the field.
  document.addEventListener('mousedown', event => {
    if (event.target instanceof Element && event.target.closest('button')) {
      event.preventDefault();
    }
  });
}
