export const x = {
  "https://x.com/search?q=bread": `
    <div id="layers"><nav>
      <a data-testid="AppTabBar_Home_Link" href="/home" data-hide="home-tab">Home</a>
      <a href="/explore" data-hide="explore">Explore</a>
      <a href="/notifications" data-keep>Notifications</a>
    </nav></div>
    <div data-testid="trend" data-hide="explore">Trend</div>
    <div data-testid="eventHero" data-hide="explore">Event</div>
    <div data-testid="cellInnerDiv" data-keep><h2>People</h2><div dir="ltr">Matching bread</div></div>
    <div data-testid="cellInnerDiv"><a data-testid="UserCell" href="/explorer" data-keep>Result</a></div>
    <div data-testid="cellInnerDiv" data-hide="suggested-accounts"><a href="/i/connect_people?user_id=1">More</a></div>
    <div data-interaction="app-store-obstruction" data-hide="app-prompts">App</div>
    <a href="https://m.x.com/?launch_app_store=true" data-hide="app-prompts">App</a>
    <a href="https://apps.apple.com/app/id333903271" data-hide="app-prompts">App</a>`,
  "https://x.com/ann/status/18": `
    <section>
      <div data-testid="cellInnerDiv" data-keep><div dir="ltr">Post</div></div>
      <div data-testid="cellInnerDiv" data-keep><h2>Replies</h2></div>
      <div data-testid="cellInnerDiv" data-keep><div dir="ltr">Reply</div></div>
      <div data-testid="cellInnerDiv" data-hide="related-posts"><h2>더 찾아보기</h2><div dir="ltr">X 전체</div></div>
      <div data-testid="cellInnerDiv" data-hide="related-posts">Unrelated post</div>
    </section>`,
  "https://x.com/ann/status/18/mediaViewer": `
    <div data-testid="vss-scroll-view"><div>
      <div><div><video data-keep></video></div><div data-keep>Controls</div></div>
      <div data-hide="next-videos"><video></video></div>
    </div></div>`,
};
