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

/* iOS zooms in on a focused field whose text is any smaller. */
.terminal-page .xterm-helper-textarea {
  font-size: 16px;
  caret-color: transparent;
}
