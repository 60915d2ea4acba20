/* Gives the browser's stand-in for the native header the target size and margins that a phone provides. */
[aria-label$=' back'] {
  min-width: 44px;
  min-height: 44px;
  align-items: center;
  justify-content: center;
  margin-inline: 8px !important;
}

[data-testid='header-actions'] {
  margin-right: 9px;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A native header truncates its title before two actions. */
div:has(> div > [data-testid='header-actions'] > :nth-child(2)) h1 {
  max-width: calc(100vw - 200px);
}

/* A covered screen keeps its size on a phone. At size 0, its list would mount rows to fill the viewport. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
