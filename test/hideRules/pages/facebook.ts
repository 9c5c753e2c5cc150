export const facebook = {
  "https://m.facebook.com/groups/1": `
    <div role="tab" data-hide="reels-tab"><i data-hidden-ref-key="reels.jewel.hidden">Reels</i></div>
    <div role="tab" data-hide="reels-tab"><i data-markup-text-ref-key="reels.jewel.count">3</i></div>
    <div role="tab" data-hide="home-tab"><i data-hidden-ref-key="feed.pill.jewel.hidden">Home</i></div>
    <div role="tab" data-keep><i data-hidden-ref-key="friends.jewel.hidden">Friends</i></div>
    <div data-type="vscroller">
      <div data-srat="43" data-hide="stories">Stories</div>
      <div data-tracking-duration-id="1" data-keep>Group post</div>
      <div data-keep><div class="hscroller">Photo album</div></div>
      <div data-hide="suggested-accounts"><div class="hscroller"><div data-mcomponent="MTransactional">Add</div></div></div>
    </div>
    <div class="fixed-container bottom" data-hide="app-prompts">Open app</div>
    <div class="fixed-container bottom" data-keep><textarea></textarea></div>
    <div class="fixed-container top" data-keep>Title bar</div>`,
};
