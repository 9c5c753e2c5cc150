:root {
  color-scheme: light dark;
  --page: light-dark(#fff, #101114);
  --fill: light-dark(#f1f2f4, #23252a);
  --line: light-dark(#e3e5e8, #2e3137);
  --text: light-dark(#14161a, #f2f3f5);
  --muted: light-dark(#5b616b, #a3a9b3);
  /* A fixed perceptual lightness keeps white text legible on every hue. */
  --accent: oklch(from hsl(var(--hue) 80% 42%) 0.5 c h);
  --accent-text: light-dark(var(--accent), hsl(var(--hue) 85% 72%));
  --link: light-dark(#1459c7, #86b4ff);
  --top-bar-height: 68px;
  --tab-bar-height: 54px;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  scroll-padding: 80px 0 130px;
}

body {
  max-width: 640px;
  margin: auto;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.35 -apple-system,
    Roboto,
    "Segoe UI",
    "Helvetica Neue",
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

body:is(.rpl-scroll-lock, .scroll-is-blocked, .overflow-hidden) {
  overflow: hidden;
}

a,
button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
}

a,
button {
  cursor: pointer;
}

a:active,
button:active {
  opacity: 0.7;
}

h1,
h2 {
  padding: 12px 14px 6px;
  font-size: 19px;
  line-height: 1.25;
}

h2,
h3 {
  font-size: 16px;
}

small {
  font-size: 13px;
}

small,
.muted {
  color: var(--muted);
}

.bi {
  flex: none;
}

.block {
  display: block;
  grid-column: 1 / -1;
}

.view {
  padding-bottom: 130px;
}

.practice-mark {
  background: var(--fill);
  color: var(--muted);
  font-size: 11px;
  line-height: 20px;
  text-align: center;
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 2;
  height: var(--top-bar-height);
  border-bottom: 1px solid var(--line);
  background: var(--page);
}

.top-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 14px;
}

.site-name {
  color: var(--accent-text);
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.5px;
}

.account-name {
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
  line-height: 44px;
}

.tab-bar {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: flex;
  max-width: 640px;
  height: var(--tab-bar-height);
  margin: auto;
  border-top: 1px solid var(--line);
  background: var(--page);
}

.tab-bar > * {
  flex: 1;
  list-style: none;
}

.tab {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 3px;
  width: 100%;
  height: 100%;
  font-size: 10.5px;
}

.tab[aria-current] {
  color: var(--accent-text);
}

.tab .bi {
  width: 21px;
  height: 21px;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 120px 32px 0;
  text-align: center;
}

.notice > .bi,
.sheet > .bi {
  width: 44px;
  height: 44px;
  margin: auto;
  color: var(--accent-text);
}
