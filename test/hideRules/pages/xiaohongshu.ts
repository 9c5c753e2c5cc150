export const xiaohongshu = {
  "https://www.xiaohongshu.com/search_result?keyword=tea": `
    <a href="/explore?channel_id=homefeed_recommend" data-hide="feed-tabs">发现</a>
    <a href="/red_video" data-hide="feed-tabs">视频</a>
    <a href="/livelist" data-hide="feed-tabs">直播</a>
    <section class="note-item"><a href="/explore/65aa?xsec_token=A" data-keep>Result</a></section>
    <div class="login-container" data-keep>Sign in</div>`,
  "https://www.rednote.com/explore/65aa": `
    <div id="noteContainer" data-keep>Note</div>
    <div id="exploreFeeds" data-hide="feed-containers">Feed</div>
    <section class="note-item" data-hide="related-posts">Card</section>
    <div class="open-app-btn" data-hide="app-prompts">App</div>
    <div class="button-bottom-bar" data-hide="app-prompts">App</div>`,
};
