export const tiktok = {
  "https://www.tiktok.com/@ann/video/1": `
    <style id="tux-screen-lock">body { overflow: hidden !important }</style>
    <body data-unlock="app-prompts">
    <div data-e2e="home-icon" data-hide="home-tab">Link</div>
    <div data-e2e="nav-foryou" data-hide="home-tab">Link</div>
    <div data-e2e="tiktok-logo" data-hide="home-tab">Link</div>
    <div data-e2e="discover-icon" data-hide="feed-tabs">Link</div>
    <div data-e2e="nav-explore" data-hide="feed-tabs">Link</div>
    <div data-e2e="nav-live" data-hide="feed-tabs">Link</div>
    <div data-e2e="nav-following" data-hide="feed-tabs">Link</div>
    <div data-e2e="arrow-right" data-hide="next-videos">Link</div>
    <div data-e2e="feed-navigation-next" data-hide="next-videos">Link</div>
    <div data-e2e="bottom-cta-container" data-hide="app-prompts">Link</div>
    <div data-e2e="open-titok-icon" data-hide="app-prompts">Link</div>
    <div data-e2e="nav-search" data-keep>Search</div>
    <div data-e2e="video-slide-0"><div data-e2e="video-slide-active" data-keep>Chosen video</div></div>
    <div data-e2e="video-slide-1" data-hide="next-videos">Next video</div>
    <div role="dialog" data-hide="app-prompts"><button data-e2e="middle-cta-confirm-btn">Open</button></div>
    <div role="dialog" data-keep>Slider puzzle</div>
    <div class="css-1a-DivOpenTikTokButtonWrapper" data-hide="app-prompts">Open</div>
    <div class="css-1b-DivBottomBanner" data-hide="app-prompts">Open</div>
    <div class="css-1c-DivBannerInVideo" data-hide="app-prompts">Open</div>
    <tiktok-cookie-banner data-keep>Cookies</tiktok-cookie-banner>`,
  "https://www.tiktok.com/following": `
    <div data-e2e="video-slide-1" data-keep>Next followed video</div>
    <button data-e2e="feed-navigation-next" data-keep>Next</button>`,
  "https://www.tiktok.com/search?q=bread": `
    <a href="/@ann/video/1" data-keep>Result</a>
    <div data-e2e="video-slide-0" data-hide="feed-containers">For You</div>`,
};
