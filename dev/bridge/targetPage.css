:root {
  color-scheme: light dark;
  --background: light-dark(#f3f2ee, #0d1419);
  --surface: light-dark(#ffffff, #18222a);
  --text: light-dark(#12202b, #e8edf0);
  --text-secondary: light-dark(#44525d, #a9b6bf);
  --border: light-dark(#75818a, #72828d);
  --divider: light-dark(#deddd7, #2a3741);
  --accent: light-dark(#0b4a66, #8ccbe8);
  --accent-subtle: light-dark(#e0edf3, #14313f);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1200px;
  margin: auto;
  padding: clamp(16px, 3vw, 32px);
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 24px;
}
h1 {
  font-size: 28px;
}
h2 {
  font-size: 15px;
}
p,
small,
.caption {
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 400;
}
small {
  display: block;
}
main,
.controls {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}
.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
}
.card > * + * {
  border-top: 1px solid var(--divider);
}
.bar,
.row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  padding: 10px 16px;
}
.row {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  outline-offset: -3px;
}
.row:hover {
  background: var(--accent-subtle);
}
a.row::after,
summary::after {
  content: '↓' / '';
  color: var(--accent);
  font-size: 20px;
}
summary::after {
  content: '+' / '';
}
[open] summary::after {
  content: '−' / '';
}
.editor {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr) auto;
  height: 60vh;
  min-height: 320px;
}
pre {
  overflow-y: auto;
  padding: 16px;
  font:
    14px/1.6 ui-monospace,
    monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  outline-offset: -3px;
}
pre:empty::before {
  content: attr(data-placeholder);
  color: var(--text-secondary);
}
#text:not(:empty)::after {
  content: '';
  border-left: 2px solid var(--accent);
}
#requests {
  max-height: 320px;
  font-size: 12px;
}
button {
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 14px;
  background: var(--accent-subtle);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
input {
  appearance: none;
  flex: none;
  width: 48px;
  height: 28px;
  border-radius: 14px;
  background: radial-gradient(circle, var(--surface) 10px, transparent 11px) left / 28px no-repeat
    var(--border);
  cursor: pointer;
  transition: background 120ms;
}
input:checked {
  background-color: var(--accent);
  background-position: right;
}
.badge {
  padding: 6px 12px;
  border-radius: 8px;
  background: var(--accent-subtle);
  color: var(--accent);
  font-weight: 600;
}
.badge[data-tone='success'] {
  background: light-dark(#e1f2e7, #133023);
  color: light-dark(#0f5536, #8ad9ae);
}
.badge[data-tone='warning'] {
  background: light-dark(#ffe6ce, #3a2410);
  color: light-dark(#7a3300, #ffb877);
}
@media (min-width: 800px) {
  main {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
  .editor {
    height: calc(100vh - 148px);
  }
}
