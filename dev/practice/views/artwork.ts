import { readFileSync } from "node:fs";

import { hashText, pickValue } from "../engine/content";
import { Html, html } from "../engine/html";

const icons = new Map<string, Html>();

/** `name` is a file name of the bootstrap-icons package. */
export function renderIcon(name: string): Html {
  let icon = icons.get(name);
  if (!icon) {
    const svg = readFileSync(require.resolve(`bootstrap-icons/icons/${name}.svg`), "utf8");
    icon = new Html(svg.replace("<svg", '<svg aria-hidden="true"'));
    icons.set(name, icon);
  }
  return icon;
}

/** Each scene lists the paths of its far, middle and near layers. */
const SCENES = [
  [
    "M0 92 30 62 52 82 84 50 122 88 140 74 160 90V160H0Z",
    "M0 112 44 80 78 108 112 86 160 116V160H0Z",
    "M0 128Q50 108 96 124T160 120V160H0Z",
  ],
  [
    "M0 88Q40 66 84 86T160 78V160H0Z",
    "M0 98Q50 116 100 96T160 100V160H0Z",
    "M0 122Q14 116 26 115V108H16L28 70 40 108H30V115H46V110H39L48 84 57 110H50V115Q110 134 160 116V160H0Z",
  ],
  [
    "M0 92H160V160H0Z",
    "M0 108q20-9 40 0t40 0 40 0 40 0V160H0Z",
    "M58 94h44l-8 9H66ZM79 91V54L60 91ZM82 91V62L98 91ZM0 126q20 9 40 0t40 0 40 0 40 0V160H0Z",
  ],
  [
    "M0 84h18V68h20v22h16V60h18v26h22V72h22v16h18V66h26V160H0Z",
    "M0 102h26V86h20v20h22V80h20v24h26V92h24v14h22V160H0Z",
    "M0 122h36v-8h28v10h40v-12h26v10h30V160H0Z",
  ],
  [
    "M0 98 14 96 22 70H48L56 96 104 98 110 78H132L140 98H160V160H0Z",
    "M0 116Q60 88 160 112V160H0Z",
    "M0 120Q90 142 160 114V160H0Z",
  ],
];

const SKY_HUES = [12, 28, 42, 150, 175, 198, 215, 250, 280, 330, 350];

export function getSkyHue(seed: number): number {
  return pickValue(SKY_HUES, seed);
}

// Colours are SVG attributes because a strict CSP blocks style attributes.
export function renderPicture(seed: number): Html {
  const hue = getSkyHue(seed);
  const layers = pickValue(SCENES, seed).map(
    (path, depth) =>
      html`<path d="${path}" fill="hsl(${hue - depth * 10} 42% ${58 - depth * 17}%)" />`,
  );
  return html`<svg
    class="picture"
    viewBox="0 0 160 160"
    preserveAspectRatio="xMidYMid slice"
    aria-hidden="true"
  >
    <rect width="160" height="160" fill="hsl(${hue} 75% 80%)" />
    <g transform="translate(${44 + (seed % 73)} 58)" fill="#fffbea">
      <circle r="34" opacity=".18" />
      <circle r="22" opacity=".25" />
      <circle r="12" />
    </g>
    ${layers}
  </svg>`;
}

export function renderAvatar(name: string): Html {
  const [initial = ""] = name.toUpperCase();
  return html`<svg class="avatar" viewBox="0 0 40 40" aria-hidden="true">
    <circle cx="20" cy="20" r="20" fill="hsl(${hashText(name) % 360} 45% 38%)" />
    <text x="20" y="26" text-anchor="middle" font-size="17" font-weight="600" fill="#fff">
      ${initial}
    </text>
  </svg>`;
}
