/* The panel is outside the phone frame's document, which is the one that loads the app's fonts. */
@font-face {
  font-family: DevPanelText;
  src: url('../../src/assets/fonts/SchibstedGrotesk-Regular.ttf');
}

@font-face {
  font-family: DevPanelStrong;
  src: url('../../src/assets/fonts/SchibstedGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: DevPanelHeading;
  src: url('../../src/assets/fonts/BricolageGrotesque-Bold.ttf');
}

.dev-panel {
  --surface: #fff;
  --control: #f4efe9;
  --border: #e8e2db;
  --text: #2d2a26;
  --muted: #6b655e;
  --primary: #bc4630;
  --danger: #c21839;

  flex: none;
  box-sizing: border-box;
  width: 360px;
  max-height: 100%;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  font:
    13px/18px DevPanelText,
    system-ui,
    sans-serif;
  scrollbar-width: thin;
}

@media (prefers-color-scheme: dark) {
  .dev-panel {
    --surface: #26231f;
    --control: #34302b;
    --border: #38342f;
    --text: #f5f1ed;
    --muted: #b0a9a1;
    --primary: #ff8f7a;
    --danger: #ff8a8a;

    color-scheme: dark;
  }
}

.dev-panel header {
  padding: 16px;
}

.dev-panel h2 {
  margin: 0;
  font:
    20px/26px DevPanelHeading,
    system-ui,
    sans-serif;
}

.dev-panel p {
  margin: 0;
  color: var(--muted);
  overflow-wrap: anywhere;
}

.dev-panel [role='alert'] {
  color: var(--danger);
}

.dev-panel details {
  border-top: 1px solid var(--border);
}

.dev-panel summary {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 11px 16px;
  cursor: pointer;
}

.dev-panel summary::after {
  content: '';
  flex: none;
  width: 6px;
  height: 6px;
  border: solid var(--muted);
  border-width: 0 1.5px 1.5px 0;
  rotate: -45deg;
}

.dev-panel [open] > summary::after {
  rotate: 45deg;
}

.dev-panel strong {
  font-family: DevPanelStrong, system-ui, sans-serif;
  font-weight: normal;
  overflow-wrap: anywhere;
}

.dev-panel summary span {
  flex: 1;
  color: var(--muted);
  text-align: right;
}

.dev-panel :is(button, input, select) {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 9px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

.dev-panel button:enabled:hover {
  color: var(--primary);
  cursor: pointer;
}

.dev-panel button:active {
  scale: 0.97;
}

.dev-panel button:disabled {
  opacity: 0.5;
}

.dev-panel :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.dev-panel label :is(input, select) {
  width: 190px;
}

.dev-panel label [type='checkbox'] {
  width: 16px;
  accent-color: var(--primary);
}

.dev-panel pre {
  max-height: 220px;
  margin: 0;
  overflow-y: auto;
  font:
    11px/16px ui-monospace,
    monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.dev-panel-body,
.dev-panel-card {
  display: grid;
  gap: 8px;
}

.dev-panel-body {
  padding: 0 16px 14px;
}

.dev-panel-card {
  gap: 4px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.dev-panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
