.media {
  position: relative;
  display: block;
  overflow: hidden;
  background: var(--fill);
  color: #fff;
}

.picture,
video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.wide {
  aspect-ratio: 16 / 9;
}

.landscape {
  aspect-ratio: 4 / 3;
}

.square {
  aspect-ratio: 1;
}

.columns-3 .square {
  aspect-ratio: 4 / 5;
}

.portrait {
  aspect-ratio: 4 / 5;
  border-radius: 14px;
}

.tall {
  width: 132px;
  aspect-ratio: 9 / 15;
  border-radius: 12px;
}

.media strong {
  position: absolute;
  inset: auto 70px 10px 14px;
  overflow: hidden;
  font-size: 26px;
  letter-spacing: -0.5px;
  text-overflow: ellipsis;
  text-shadow: 0 1px 4px #0006;
  text-transform: uppercase;
  white-space: nowrap;
}

.media time {
  position: absolute;
  inset: auto 8px 8px auto;
  padding: 1px 5px;
  border-radius: 4px;
  background: #000b;
  font-size: 12px;
  font-weight: 600;
}

.caption {
  position: absolute;
  inset: auto 0 0;
  padding: 20px 8px 7px;
  background: linear-gradient(transparent, #000a);
  font-size: 12px;
  font-weight: 600;
  line-height: 1.2;
}
