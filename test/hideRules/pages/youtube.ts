export const youtube = {
  "https://m.youtube.com/results?search_query=bread": `
    <ytm-pivot-bar-item-renderer data-hide="home-tab"><div class="pivot-w2w">홈</div></ytm-pivot-bar-item-renderer>
    <ytm-pivot-bar-item-renderer data-hide="shorts-tab"><div class="pivot-shorts">쇼츠</div></ytm-pivot-bar-item-renderer>
    <ytm-pivot-bar-item-renderer data-keep><div class="pivot-subs">구독</div></ytm-pivot-bar-item-renderer>
    <div tab-identifier="FEwhat_to_watch" data-hide="feed-containers">Cached home feed</div>
    <div chip-style="STYLE_EXPLORE_LAUNCHER_CHIP" data-hide="home-tab">Explore</div>
    <div chip-style="STYLE_DEFAULT" data-keep>Videos</div>
    <ytm-reel-shelf-renderer data-hide="shorts-shelves">Shelf</ytm-reel-shelf-renderer>
    <ytm-shorts-lockup-view-model data-hide="shorts-shelves">Card</ytm-shorts-lockup-view-model>
    <grid-shelf-view-model data-hide="shorts-shelves">Title<ytm-shorts-lockup-view-model /></grid-shelf-view-model>
    <grid-shelf-view-model data-keep>Playlists</grid-shelf-view-model>
    <ytm-rich-section-renderer data-hide="shorts-shelves">Title<ytm-shorts-lockup-view-model /></ytm-rich-section-renderer>
    <ytm-video-with-context-renderer data-hide="shorts-shelves"><a href="/shorts/a">Short</a></ytm-video-with-context-renderer>
    <ytm-video-with-context-renderer data-keep><a href="/watch?v=a">Video</a><a href="/@shortsfan">By</a></ytm-video-with-context-renderer>
    <ytm-video-with-context-renderer data-keep><a href="/watch?v=b">Video</a><a href="/shorts/b">Teaser</a></ytm-video-with-context-renderer>
    <ytm-promoted-sparkles-web-renderer data-hide="ads">Ad</ytm-promoted-sparkles-web-renderer>
    <ad-slot-renderer data-hide="ads">Ad</ad-slot-renderer>`,
  "https://m.youtube.com/watch?v=a": `
    <video data-keep></video>
    <div class="ytm-player-endscreen" data-hide="next-videos">End screen</div>
    <div class="fullscreen-watch-next-entrypoint-wrapper" data-hide="next-videos">More</div>
    <button class="ytm-autonav-toggle-button-container" data-hide="next-videos">Autoplay</button>
    <ytm-item-section-renderer section-identifier="related-items" data-hide="related-videos">Related</ytm-item-section-renderer>
    <ytm-item-section-renderer section-identifier="comments-entry-point" data-keep>Comments</ytm-item-section-renderer>
    <ytm-watch-metadata-app-promo-renderer data-hide="app-prompts">App</ytm-watch-metadata-app-promo-renderer>
    <ytm-mealbar data-hide="app-prompts">App</ytm-mealbar>
    <a class="sign-in-button" href="intent://watch" data-hide="app-prompts">Open app</a>
    <a class="sign-in-button" href="https://accounts.google.com/" data-keep>Sign in</a>
    <ytm-companion-ad-renderer data-hide="ads">Ad</ytm-companion-ad-renderer>
    <ytm-statement-banner-renderer data-hide="ads">Ad</ytm-statement-banner-renderer>`,
};
