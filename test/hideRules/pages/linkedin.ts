export const linkedin = {
  "https://www.linkedin.com/mwlite/feed/update/urn:li:activity:72": `
    <style>.overflow-hidden { overflow: hidden }</style>
    <body class="overflow-hidden" data-unlock="app-prompts">
    <ol class="feed-container"><li class="feed-item" data-keep>The post</li></ol>
    <a href="/feed/" data-hide="home-tab">Home</a>
    <a href="https://www.linkedin.com/mwlite/feed/?trk=nav" data-hide="home-tab">Home</a>
    <a href="/feed/update/urn:li:activity:73/" data-keep>Another post</a>
    <a href="/feed/?highlightedUpdateUrn=urn:li:activity:73" data-keep>Notification</a>
    <div id="feed-news-module" data-hide="news">News</div>
    <div class="feed-follows-module" data-hide="news">Follow</div>
    <a href="/news/story/bread-1/" data-hide="news">Story</a>
    <div class="promo-bottom-sheet" data-hide="app-prompts">App</div>
    <div class="upsell-bottom" data-hide="app-prompts">App</div>
    <div id="blocking-upsell-modal" data-hide="app-prompts">App</div>
    <div id="app-upsell-container" data-hide="app-prompts">App</div>`,
  "https://www.linkedin.com/preload/sharebox/": `
    <div data-testid="mainFeed" data-hide="feed-containers">Home feed</div>
    <div role="dialog"><textarea data-keep></textarea></div>`,
};
