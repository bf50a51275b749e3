/* A phone has neither scroll bars nor a browser's focus ring around text fields. */
#root * {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* On a phone a multiline TextInput starts at one line and grows. */
textarea {
  field-sizing: content;
}

/* Page CSS cannot set env(), so this overrides the padding of each element that reads it. */
body:has(.system-bars) > [style*="safe-area-inset-top"] {
  padding: 47px 0 34px !important;
}

.system-bars span {
  position: fixed;
  top: 16px;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}
.system-bars .clock {
  left: 32px;
}
.system-bars .indicators {
  right: 26px;
}
.system-bars .home-indicator {
  top: auto;
  bottom: 8px;
  left: calc(50% - 67px);
}

/* A small phone has a short status bar and no home indicator. */
@media (max-width: 340px) {
  body:has(.system-bars) > [style*="safe-area-inset-top"] {
    padding: 24px 0 0 !important;
  }
  .system-bars span {
    top: 4px;
  }
  .system-bars .home-indicator {
    display: none;
  }
}

.control-page {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  font:
    13px var(--font),
    sans-serif;
}
.control-page iframe {
  flex: none;
  max-height: calc(100vh - 52px);
  border: 10px solid var(--text);
  border-radius: 46px;
  background: var(--card);
}
.controls {
  display: flex;
  flex-direction: column;
  gap: 16px;
  align-items: start;
  max-width: 560px;
}
.controls h1 {
  margin: 0;
  font:
    24px var(--heading-font),
    sans-serif;
}
.control-row {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 28px;
}
.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}
.controls legend {
  padding: 0 0 6px;
  color: var(--text-secondary);
}
.controls button {
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.controls button[aria-pressed="true"] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--card);
}
.controls small {
  display: block;
  opacity: 0.75;
}
