export const snapchat = {
  "https://www.snapchat.com/explore/spotlight": `
    <a href="/spotlight" data-hide="feed-tabs">Spotlight</a>
    <a href="https://www.snapchat.com/discover" data-hide="feed-tabs">Discover</a>
    <a href="/@ann/spotlight/W7" data-hide="spotlight-tiles">Tile</a>
    <a href="/explore/spotlight" data-keep>All results</a>
    <a href="/explore/spotlight/profiles" data-keep>People</a>
    <a href="/discover/Daily/1" data-keep>Story</a>
    <a href="/@ann" data-keep>Ann</a>
    <div class="CTAModal_modal__a1" data-hide="app-prompts">App</div>
    <div class="Footer_baseMobile__b2" data-hide="app-prompts">App</div>`,
};
