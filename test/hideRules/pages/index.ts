// Each module maps URLs to HTML. `data-hide` and `data-unlock` hold the id of the rule that must
// apply to the element, and `data-keep` marks an element that must stay visible.
export { facebook } from "./facebook";
export { instagram } from "./instagram";
export { linkedin } from "./linkedin";
export { naver } from "./naver";
export { pinterest } from "./pinterest";
export { reddit } from "./reddit";
export { snapchat } from "./snapchat";
export { threads } from "./threads";
export { tiktok } from "./tiktok";
export { x } from "./x";
export { xiaohongshu } from "./xiaohongshu";
export { youtube } from "./youtube";
