html {
  color-scheme: light dark;
}

.dev-panel,
.dev-notification,
.dev-date-time {
  color: var(--foreground);
  font:
    14px/1.375 Inter_400Regular,
    system-ui,
    sans-serif;
}

.dev-panel {
  display: none;
  position: fixed;
  inset: 0;
  z-index: 10000;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
  background: var(--card);
}
.dev-panel[data-open="true"] {
  display: flex;
}
.dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}
.dev-panel legend,
.dev-panel output {
  padding-right: 8px;
  color: var(--muted);
  overflow-wrap: anywhere;
}
.dev-panel label,
.dev-panel output {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}
.dev-panel button,
.dev-panel select {
  padding: 4px 8px;
  border: 1px solid var(--edge);
  border-radius: 6px;
  background: var(--page);
}
.dev-panel button:disabled {
  opacity: 0.5;
}

.dev-panel-tab {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 10001;
  width: 10px;
  height: 48px;
  border-radius: 6px 0 0 6px;
  background: var(--edge);
  opacity: 0;
}
.dev-panel-tab:is(:hover, :focus-visible, [aria-expanded="true"]) {
  opacity: 1;
}

.dev-notification {
  display: flex;
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 8px 24px var(--scrim);
}
.dev-notification button {
  padding: 12px 16px;
  text-align: left;
}
.dev-notification button:first-child {
  flex: 1;
}

input.dev-date-time {
  height: 48px;
  padding: 0 12px;
  border: 1px solid var(--edge);
  border-radius: 6px;
  background: var(--page);
  font-size: 16px;
}

/* react-native-web ignores a switch's thumbColor and hitSlop. This draws it as a phone does. */
div:has(> input[role="switch"]) {
  width: 48px !important;
  height: 28px !important;
}
div:has(> input[role="switch"]) > :nth-child(1) {
  height: 100%;
  border-radius: 14px !important;
}
div:has(> input[role="switch"]) > :nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin-left: 2px !important;
  background: var(--on-primary) !important;
}
div:has(> input[role="switch"]:checked) > :nth-child(2) {
  margin-left: -26px !important;
}
input[role="switch"] {
  top: -10px;
  height: 48px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
textarea:focus-visible {
  outline: none;
}

@media (min-width: 820px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: var(--line);
  }

  /* The transform makes the body the containing block of dialogs, which are fixed to it. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    overflow: visible;
    transform: translateX(-192px);
  }
  #root {
    overflow: hidden;
    border-radius: 16px;
  }
  .dev-panel {
    display: flex;
    inset: 0 auto auto 414px;
    width: 360px;
    max-height: 100%;
    border-radius: 16px;
  }
  .dev-panel-tab {
    display: none;
  }
}
