/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
.preview {
  flex: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 12px;
  overflow: auto;
  background: var(--outline);
  color: var(--text);
  font:
    500 15px/20px system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: grid;
  place-items: center;
  width: 390px;
  height: clamp(568px, 100vh - 44px, 844px);
  border: 10px solid var(--text);
  border-radius: 48px;
  overflow: hidden;
  background: var(--background);
  box-shadow: 0 24px 60px var(--scrim);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone p {
  padding: 32px;
  text-align: center;
}
.panel {
  display: grid;
  gap: 12px;
  width: 340px;
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
}
.panel :is(h1, p, fieldset) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.panel :is(p, legend) {
  color: var(--textMuted);
}
.panel legend {
  padding: 0 0 4px;
  font-size: 13px;
  font-weight: 700;
}
.panel :is(button, .action) {
  flex: 1 1 auto;
  border: 0;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.6;
  cursor: progress;
}
.panel .actions {
  display: flex;
  gap: 8px;
}
.panel .action {
  padding: 14px;
  border-radius: 16px;
  background: var(--primaryContainer);
  color: var(--primary);
}
.panel .primary {
  background: var(--primary);
  color: var(--onPrimary);
}
.panel fieldset div {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 14px;
  background: var(--surfaceVariant);
}
.panel fieldset div button[aria-pressed] {
  padding: 8px;
  border-radius: 11px;
  background: none;
  color: var(--textMuted);
  font-size: 13px;
}
.panel fieldset div button[aria-pressed='true'] {
  background: var(--surface);
  color: var(--text);
}
.panel .activity {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  font-size: 13px;
}
