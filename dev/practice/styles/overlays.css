.floating {
  position: fixed;
  inset: auto 0 var(--tab-bar-height);
  z-index: 3;
  max-width: 640px;
  margin: auto;
}

.floating .banner {
  box-shadow: 0 4px 16px #0003;
}

.scrim {
  position: fixed;
  inset: 0;
  z-index: 5;
  display: grid;
  align-items: end;
  background: #0008;
}

.sheet {
  position: relative;
  display: grid;
  gap: 10px;
  padding: 28px 20px;
  border-radius: 20px 20px 0 0;
  background: var(--page);
  text-align: center;
}

.overlay {
  position: fixed;
  inset: 0;
  z-index: 4;
}

.corner {
  position: absolute;
  inset: 10px 10px auto auto;
  display: flex;
  gap: 8px;
}

.corner.lower {
  inset: auto 10px 10px auto;
}

.full-screen,
.dialog {
  position: fixed;
  inset: var(--top-bar-height) 0 var(--tab-bar-height);
  max-width: 640px;
  margin: auto;
  padding: 0;
}

.dialog {
  z-index: 1;
  padding-bottom: 70px;
  overflow-y: auto;
  background: var(--page);
}

.pager {
  height: 100%;
  overflow: clip;
  background: #000;
  color: #fff;
  color-scheme: dark;
  --muted: #e3e5e8;
}

.pager[data-pager="snap"] {
  overflow: hidden auto;
  overscroll-behavior: contain;
  scroll-snap-type: y mandatory;
  scrollbar-width: none;
}

.pager[data-pager="slider"] {
  touch-action: none;
}

.pager[data-pager="slider"] .slide {
  translate: 0 calc(var(--slide-index, 0) * -100%);
  transition: translate 0.25s;
}

.slide {
  position: relative;
  height: 100%;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

.slide-details {
  position: absolute;
  inset: auto 0 0;
  padding: 40px 0 8px;
  background: linear-gradient(transparent, #000c);
}

[aria-pressed="false"] {
  text-decoration: line-through;
}
