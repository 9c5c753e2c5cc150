export const reddit = {
  "https://www.reddit.com/r/bread/": `
    <style>.rpl-scroll-lock { overflow: hidden !important }</style>
    <body class="rpl-scroll-lock" data-unlock="app-prompts">
    <left-nav-top-section data-hide="feed-tabs">Home</left-nav-top-section>
    <li id="popular-posts" data-hide="feed-tabs">Popular</li>
    <faceplate-tracker noun="popular" data-hide="feed-tabs">Popular</faceplate-tracker>
    <faceplate-tracker noun="games_drawer" data-hide="games">Games</faceplate-tracker>
    <faceplate-tracker noun="login" data-keep>Sign in</faceplate-tracker>
    <reddit-search-large><template shadowrootmode="open">
      <input data-keep><div id="reddit-trending-searches-partial-container" data-hide="search-suggestions">Trending</div>
    </template></reddit-search-large>
    <reddit-search-small><template shadowrootmode="open">
      <input data-keep><div id="reddit-trending-searches-partial-container" data-hide="search-suggestions">Trending</div>
    </template></reddit-search-small>
    <shreddit-feed data-keep>The community's posts</shreddit-feed>
    <in-feed-community-recommendations data-hide="related-posts">More</in-feed-community-recommendations>
    <div data-slug="pdp_right_rail_related" data-hide="related-posts">More</div>
    <pdp-right-rail data-hide="related-posts">More</pdp-right-rail>
    <shreddit-gallery-carousel data-hide="related-posts">More</shreddit-gallery-carousel>
    <div id="xpromo-bottom-sheet" data-hide="app-prompts">App</div>
    <div id="app-upsell-blocking-bottom-sheet-seo" data-hide="app-prompts">App</div>`,
  "https://www.reddit.com/r/bread/comments/1abc/rye/": `
    <shreddit-post data-keep>Post</shreddit-post>
    <shreddit-feed data-hide="feed-containers">Home feed</shreddit-feed>`,
};
