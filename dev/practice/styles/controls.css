.link {
  color: var(--link);
}

.inline-links {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 14px;
}

.button,
.chip,
::part(chip) {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 34px;
  padding: 0 14px;
  border-radius: 22px;
  background: var(--fill);
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.button {
  background: var(--accent);
  color: #fff;
}

.chip.selected {
  background: var(--text);
  color: var(--page);
}

.chips,
::part(chips) {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 14px;
  overflow-x: auto;
  list-style: none;
  scrollbar-width: none;
}

.chips > * {
  flex: none;
}

.search {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 10px 14px 4px;
  padding: 0 14px;
  border-radius: 20px;
  background: var(--fill);
}

.search input {
  flex: 1;
  min-width: 0;
  height: 40px;
  outline: 0;
  font-size: 16px;
}

.search:focus-within {
  outline: 2px solid var(--accent-text);
}

.reply {
  display: flex;
  gap: 8px;
  padding: 10px 14px;
}

[data-practice-page="chat"] .reply {
  position: sticky;
  bottom: var(--tab-bar-height);
  background: var(--page);
}

.reply input {
  flex: 1;
  min-width: 0;
  height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--fill);
}

.form {
  display: grid;
  gap: 16px;
  padding: 14px;
}

.form h1 {
  padding: 28px 0 0;
  font-size: 26px;
}

.form label {
  display: grid;
  gap: 6px;
  font-weight: 600;
}

.form :is(input, textarea) {
  padding: 12px;
  border: 1px solid var(--muted);
  border-radius: 10px;
  font-size: 16px;
  font-weight: 400;
  resize: none;
}

.form .button,
.sheet :is(.button, .chip) {
  min-height: 44px;
}

.note {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--fill);
}

.note b {
  white-space: nowrap;
}

.error {
  color: light-dark(#b91c1c, #f87171);
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 8px 14px;
  padding: 8px 8px 8px 14px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--page);
}
