export const pinterest = {
  "https://www.pinterest.com/pin/1/": `
    <div data-test-id="closeup-body" data-keep>Pin</div>
    <div data-test-id="closeup-related-modules-container" data-hide="related-posts">More</div>
    <div data-test-id="related-pins-grid" data-hide="related-posts">More</div>
    <div data-test-id="related-pins" data-hide="related-posts">More</div>
    <div data-grid-item data-hide="related-posts">More</div>
    <div data-test-id="homefeed-feed" data-hide="feed-containers">Cached home feed</div>
    <div id="homefeed" data-hide="feed-tabs">Home</div>
    <a href="/" data-hide="feed-tabs">Home</a><a href="/ideas/" data-hide="feed-tabs">Ideas</a><a href="/today/" data-hide="feed-tabs">Today</a>
    <a href="/ann/ideas/" data-keep>Board</a>
    <div data-test-id="floating-app-upsell" data-hide="app-prompts">App</div>
    <div data-test-id="appUpsell-continue" data-keep>Stay on the web</div>`,
  "https://www.pinterest.co.uk/ann/bread/": `
    <div data-grid-item data-keep>Saved Pin</div>
    <div data-test-id="more-ideas-tabs" data-hide="suggested-posts">More</div>
    <div data-test-id="more-ideas-feed" data-hide="suggested-posts">More</div>`,
  "https://www.pinterest.com/search/": `
    <input data-keep><div data-grid-item data-hide="search-suggestions">Idea</div>`,
  "https://www.pinterest.com/search/pins/?q=bread": `
    <div data-grid-item data-keep>Result</div>`,
};
