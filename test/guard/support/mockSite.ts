import { once } from "node:events";
import { createServer } from "node:http";

import { startSiteRouter } from "./siteRouter";

const NONCE = "mock";
const CONTENT_SECURITY_POLICY = [
  `script-src 'nonce-${NONCE}'`,
  `style-src 'nonce-${NONCE}'`,
  "require-trusted-types-for 'script'",
].join(";");
// The transition and the explicit visibility each defeat a naive veil.
const BASE_CSS = `
  html { transition: opacity 1s }
  body { margin: 0 }
  nav { position: fixed; top: 0 }
  video { display: block; width: 100% }
  article { height: 100px; visibility: visible }`;
const SAMPLE_RATE_HZ = 8000;

export function renderScript(source) {
  return `<script nonce="${NONCE}">${source}</script>`;
}

function renderRoutedBody(router) {
  return `<nav><a id="feed-link" href="/feed">Feed</a> <span id="shadow-host"></span>
    <button id="feed-button">Feed</button></nav><main></main>
    ${renderScript(`(${startSiteRouter})("${router}")`)}`;
}

/** A silent 8-bit mono WAV file, which a <video> element plays with no codec. */
function createMediaFile(durationSeconds) {
  const samples = Buffer.alloc(durationSeconds * SAMPLE_RATE_HZ, 128);
  const encodeWords = (...words) => Buffer.from(Uint32Array.from(words).buffer);
  return Buffer.concat([
    Buffer.from("RIFF"),
    encodeWords(36 + samples.length),
    Buffer.from("WAVEfmt "),
    encodeWords(16, 0x0001_0001, SAMPLE_RATE_HZ, SAMPLE_RATE_HZ, 0x0008_0001),
    Buffer.from("data"),
    encodeWords(samples.length),
    samples,
  ]);
}

/** Serves one page at every path on loopback, under a strict CSP with Trusted Types. */
export async function startMockSite({
  head = "",
  css = "",
  router = "popstate",
  body = renderRoutedBody(router),
}) {
  const requestedPaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    const [, mediaSeconds] = request.url.match(/^\/media\/(.+)/) ?? [];
    if (mediaSeconds) {
      response.setHeader("content-type", "audio/wav").end(createMediaFile(Number(mediaSeconds)));
    } else if (request.url === "/redirect") {
      response.writeHead(302, { location: "/feed" }).end();
    } else {
      response.setHeader("content-type", "text/html; charset=utf-8");
      response.setHeader("content-security-policy", CONTENT_SECURITY_POLICY);
      response.end(`<!doctype html>${head}<link rel="icon" href="data:,">
        <style nonce="${NONCE}">${BASE_CSS}${css}</style><body>${body}`);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requestedPaths,
    close: () => server.close().closeAllConnections(),
  };
}
