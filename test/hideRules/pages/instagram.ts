export const instagram = {
  "https://www.instagram.com/?variant=following": `
    <nav><a href="/reels/" data-hide="reels-tab">Reels</a><a href="/explore/" data-hide="explore">Explore</a></nav>
    <a href="/explore/search/" data-keep>Search</a>
    <main>
      <div data-pagelet="story_tray" data-hide="stories">Stories</div>
      <article><a href="/p/Cx1/" data-keep>Photo</a></article>
      <article data-hide="reels-in-feed"><video></video><a href="/reels/audio/1/">Sound</a></article>
      <div data-hide="suggested-accounts"><a href="/explore/people/" data-hide="suggested-accounts">All</a></div>
      <div data-keep><a href="/?variant=past_posts">Older posts</a></div>
      <article data-hide="suggested-posts">Suggested</article>
    </main>
    <div class="_acc8 _abpk" data-hide="app-prompts">Use the app</div>
    <div class="_acc8" data-keep>Other bar</div>`,
  "https://www.instagram.com/explore/search/": `
    <main><input data-keep><a href="/ann/" data-keep>Ann</a><a href="/p/Cx1/" data-hide="explore">Tile</a></main>`,
  "https://www.instagram.com/explore/search/keyword/?q=bread": `
    <main><a href="/p/Cx1/" data-keep>Result</a></main>`,
  "https://www.instagram.com/ann/": `
    <a href="/ann/reels/" data-keep>Reels by Ann</a>
    <a href="https://applink.instagram.com/p/Cx1/" data-keep><img alt="Tile"></a>
    <a href="https://applink.instagram.com/ann" data-hide="app-prompts">Open app</a>
    <a href="https://play.google.com/store/apps/details?id=com.instagram.android" data-hide="app-prompts">Get</a>`,
  "https://www.instagram.com/reel/Cx1/": `
    <article data-keep><video></video><a href="/reels/audio/1/">Sound</a></article>`,
  "https://www.instagram.com/accounts/edit/": `
    <main><input data-keep><article data-hide="feed-containers">Home feed</article></main>`,
};
