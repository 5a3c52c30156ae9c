/** Makes the browser lay out two things as a phone does. */
const PHONE_STYLES = `
  /* A multiline input grows with its text. */
  textarea { field-sizing: content; }

  /* A covered screen keeps its layout, and with it the row sizes and scroll position of its list. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

export function applyPhoneStyles(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(PHONE_STYLES);
  document.adoptedStyleSheets.push(styleSheet);
}
