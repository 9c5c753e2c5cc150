export const SITE = "https://site.test";

const PAGE_HTML = `<!doctype html>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <script>history.scrollRestoration = "manual"</script>
  <style>
    body { margin: 0; height: 5000px; background: #00f }
    a, input, button { display: block; width: 200px; height: 44px }
  </style>
  <a href="/item">Item</a>
  <a href="/feed">Feed</a>
  <a href="/item" target="_blank">Item in a window</a>
  <a href="/feed" target="_blank">Feed in a window</a>
  <button onclick="window.open('/item')">Item in a pop-up</button>
  <a href="app://home">App</a>
  <a href="app://home" target="_blank">App in a window</a>
  <a href="/redirect?to=app://home">App by redirect</a>
  <a href="/redirect?to=/feed">Feed by redirect</a>
  <a href="/throw">Throw</a>
  <form action="/search"><input name="q"></form>
  <form action="/post" method="post"><button name="field" value="1">Post</button></form>`;

export function handleSiteRequest({ url, headers, body }) {
  const { pathname, searchParams } = new URL(url);
  const createResponse = (status, content, name = "Content-Type", value = "text/html") => ({
    status,
    headers: [{ name, value }],
    body: content,
  });

  switch (pathname) {
    case "/redirect":
      return createResponse(302, "", "Location", searchParams.get("to"));
    case "/status":
      return createResponse(Number(searchParams.get("code")), "");
    case "/login":
      return createResponse(200, "", "Set-Cookie", "session=1; HttpOnly; Secure; SameSite=Lax");
    case "/cookie":
      return createResponse(200, headers.cookie ?? "");
    case "/post":
      return createResponse(200, body);
    case "/worker.js":
      return createResponse(200, "fetch('/from-worker')", "Content-Type", "text/javascript");
    default:
      return createResponse(200, PAGE_HTML);
  }
}
