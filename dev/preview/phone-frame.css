/* On a desktop, the app sits in a window the size of a phone. */
@media (pointer: fine) and (min-width: 500px) {
  body {
    display: grid;
    place-items: center;
    background: #3a4546;
  }

  #root {
    width: 390px;
    height: min(844px, 100vh - 32px) !important;
    overflow: hidden;
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 40%);
  }
}

/* A phone draws no focus ring around a text field, and no scroll bars at rest. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * A phone's own header shortens its title to clear the buttons, and sets it in the same typeface as
 * all other text. The header that is drawn in a browser does neither.
 */
h1[aria-level='1'] {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
}

div:has(> h1[aria-level='1']) {
  flex-shrink: 1;
  margin-inline: 4px !important;
}

div:has(+ div > h1[aria-level='1']),
div:has(> h1[aria-level='1']) + div {
  min-width: max-content;
}

/*
 * On a phone, a screen keeps its size under the next one. A browser takes that away, and a list
 * whose rows have no height draws them all.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
