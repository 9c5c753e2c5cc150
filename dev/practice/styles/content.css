.summary {
  padding: 6px 14px 10px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}

.summary b {
  color: var(--text);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 10px 14px;
}

.lines {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.avatar {
  flex: none;
  width: 38px;
  height: 38px;
}

:where(.text) {
  display: block;
  padding: 0 14px 10px;
}

.text .media {
  margin-top: 10px;
  border-radius: 14px;
}

.text h3 {
  margin-bottom: 4px;
}

.profile {
  gap: 18px;
  padding-block: 20px;
}

.profile .avatar {
  width: 76px;
  height: 76px;
}

.profile h1 {
  padding: 0;
}

.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.columns-2 {
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px 10px;
  padding: 0 14px;
}

.columns-2 > .block {
  margin: 0 -14px;
}

.columns-3 {
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 2px;
}

.video-card {
  padding-bottom: 10px;
}

.snippet {
  margin-top: -4px;
  padding: 0 14px 4px 64px;
  color: var(--muted);
  font-size: 13px;
}

.picture-card {
  display: grid;
  align-content: start;
  gap: 4px;
  font-size: 14px;
}

.post {
  border-top: 1px solid var(--line);
}

.web-result {
  border-top: 8px solid var(--fill);
}

.web-result .avatar {
  width: 28px;
  height: 28px;
}

.web-result .row + .row {
  padding-top: 0;
}

.web-result b.link {
  font-size: 17px;
}

.web-result .media {
  width: 88px;
  border-radius: 10px;
}

.reactions {
  display: flex;
  gap: 24px;
  padding: 10px 14px;
  color: var(--muted);
  font-size: 13px;
}

.text + .reactions {
  padding-top: 2px;
}

.reactions span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.shelf {
  display: flex;
  gap: 8px;
  padding: 8px 14px 14px;
  overflow-x: auto;
  scrollbar-width: none;
}

.shelf > * {
  flex: none;
}

.account-tile {
  width: 76px;
  text-align: center;
}

.account-tile .avatar {
  width: 64px;
  height: 64px;
  padding: 2px;
  border: 2px solid var(--accent-text);
  border-radius: 50%;
}

.account-tile small {
  display: block;
  overflow: hidden;
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.comments {
  border-block: 1px solid var(--line);
}

.comment {
  align-items: start;
  font-size: 13px;
}

.comment small {
  color: var(--text);
  font-size: 15px;
}

.bubble {
  width: fit-content;
  max-width: 75%;
  margin: 10px 14px;
  padding: 10px 14px;
  border-radius: 20px;
  background: var(--fill);
}

.bubble.own {
  margin-left: auto;
  background: var(--accent);
  color: #fff;
}
