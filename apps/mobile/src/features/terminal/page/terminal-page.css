.terminal-page {
  position: absolute;
  inset: 4px 0 2px 6px;
  overflow: hidden;
}

.terminal-page .xterm {
  height: 100%;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

.terminal-page * {
  touch-action: none;
}

.terminal-page .xterm .xterm-viewport {
  overflow: hidden;
  background-color: transparent;
}

.terminal-page .xterm-helper-textarea {
  /* In a field with no size, Chromium leaves the caret before what a keyboard types. */
  min-width: 4px;
  min-height: 4px;
  /* iOS zooms in on a focused field whose text is any smaller. */
  font-size: 16px;
  caret-color: transparent;
}
