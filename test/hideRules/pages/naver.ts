export const naver = {
  "https://m.search.naver.com/search.naver?query=bread": `
    <div data-block-id="clip/prs_template" data-hide="clips">클립</div>
    <div data-block-id="review/prs_template" data-keep>블로그</div>
    <a href="?ssc=tab.m_clip.all&query=bread" data-hide="clips">클립</a>
    <a href="?ssc=tab.m_blog.all&query=bread" data-keep>블로그</a>
    <a href="https://m.naver.com/shorts/?mediaId=1" data-hide="clips">Clip</a>
    <a href="https://clip.naver.com/contents?seedMediaId=1" data-hide="clips">Clip</a>
    <iframe src="https://m.naver.com/shorts/?mediaId=1" data-hide="clips"></iframe>
    <a href="https://audioclip.naver.com/channels/1" data-keep>Audio</a>
    <a href="https://m.blog.naver.com/Recommendation.naver" data-hide="suggested-posts">추천</a>`,
};
