export const threads = {
  "https://www.threads.com/search": `
    <nav><a href="/" data-hide="home-tab">Home</a><a href="/for_you" data-hide="home-tab">For you</a><a href="/search" data-keep>Search</a></nav>
    <div data-column-scrollable><div><input data-keep></div><div data-hide="search-suggestions">Trends</div></div>
    <a href="/download/redirect" data-hide="app-prompts">Get the app</a>
    <div role="dialog" data-hide="app-prompts">Better in the app<a href="/download">Get</a></div>`,
  "https://www.threads.com/search?q=bread": `
    <div id="barcelona-page-layout"><div data-column-scrollable>
      <div class="x16xn7b0" data-keep>Result</div>
      <div class="x16xn7b0 xwib8y2" data-hide="suggested-accounts">Suggested</div>
    </div></div>`,
  "https://www.threads.com/intent/post": `
    <div id="barcelona-page-layout"><div data-column-scrollable data-hide="feed-containers">Home feed</div></div>
    <div role="dialog"><textarea data-keep></textarea></div>`,
};
