// Only the providers' sign-in pages: any other page of theirs would be a way into their feeds.

// Google sets its cookies through the user's country domain. A wildcard would admit look-alikes.
const GOOGLE_COUNTRY_DOMAINS = [
  "ad,ae,al,am,as,at,az,ba,be,bf,bg,bi,bj,bs,bt,by,ca,cd,cf,cg,ch,ci,cl,cm,cn,cv,cz,de,dj,dk,dm,dz,ee,es,fi,fm,fr,ga,ge,gg,gl,gm,gr,gy,hn,hr,ht,hu,ie,im,iq,is,it,je,jo,kg,ki,kz,la,li,lk,lt,lu,lv,md,me,mg,mk,ml,mn,mu,mv,mw,ne,nl,no,pl,ps,pt,ro,rs,ru,rw,sc,se,si,sk,sm,sn,so,sr,st,td,tg,tl,tm,tn,to,tt,vu,ws",
  "co.{ao,bw,ck,cr,id,il,in,jp,ke,kr,ls,ma,mz,nz,th,tz,ug,uk,uz,ve,vi,za,zm,zw}",
  "com.{af,ag,ar,au,bd,bh,bn,bo,br,bz,co,cu,cy,do,ec,eg,et,fj,gh,gi,gt,hk,jm,kh,kw,lb,ly,mm,mt,mx,my,na,ng,ni,np,om,pa,pe,pg,ph,pk,pr,py,qa,sa,sb,sg,sl,sv,tj,tr,tw,ua,uy,vc,vn}",
];

export const GOOGLE_SIGN_IN = [
  "{accounts,consent,gds}.google.com",
  "accounts.youtube.com",
  "www.google.com/{accounts,sorry}/**",
  `accounts.google.{${GOOGLE_COUNTRY_DOMAINS.join()}}`,
];

export const APPLE_SIGN_IN = ["appleid.apple.com"];

export const LINE_SIGN_IN = ["access.line.me"];

export const FACEBOOK_SIGN_IN = [
  "*.facebook.com/{login,login.php,oidc,checkpoint,two_step_verification,auth_platform,recover}/**",
  "*.facebook.com/{v*.*/,}dialog/oauth/**",
  "*.facebook.com/{privacy/consent,cookie/consent_prompt}/**",
];

export const INSTAGRAM_SIGN_IN = [
  "*.instagram.com/accounts/{login,logout,onetap,password,signup,emailsignup,suspended}/**",
  "*.instagram.com/{auth_platform,challenge,consent,oauth,terms/unblock}/**",
];
