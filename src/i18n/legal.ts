import { msg } from "@lingui/core/macro";

export const INDEPENDENCE_NOTE = msg`Errand is independent. It is not affiliated with or endorsed by any of the platforms it opens. Their names and logos belong to their owners.`;

export const LEGAL_DOCUMENTS = {
  privacy: {
    title: msg`Privacy Policy`,
    sections: [
      {
        heading: msg`We collect nothing`,
        body: msg`Errand has no server, no account, no analytics and no advertising. The app sends nothing to its developer.`,
      },
      {
        heading: msg`What stays on your phone`,
        body: msg`Your settings, drafts, reminders, routines, blocked apps and time spent are stored on this phone only, outside cloud backups. Errand keeps no record of your searches or the pages you visit. Deleting the app deletes its data.`,
      },
      {
        heading: msg`The sites you open`,
        body: msg`You sign in on each platform's own page, and its own privacy policy applies there. Its cookies and cache stay in that account profile until you sign out. Errand does not read what you type, and stores no passwords. Your phone's web view may check addresses with Apple or Google to warn you about unsafe sites.`,
      },
      {
        heading: msg`Purchases and permissions`,
        body: msg`Apple or Google handles payment, and Errand asks the store only whether Pro is active. The permissions for notifications and app blocking are used for those features alone. Errand cannot read other apps' notifications.`,
      },
    ],
  },
  terms: {
    title: msg`Terms of Use`,
    sections: [
      {
        heading: msg`Using Errand`,
        body: msg`You may use Errand on your own devices under your app store's standard license terms. You remain responsible for following the terms of each platform you open.`,
      },
      { heading: msg`Independence`, body: INDEPENDENCE_NOTE },
      {
        heading: msg`Subscription`,
        body: msg`Pro is a monthly or yearly subscription that renews automatically until you cancel it in your store account. It stays active until the end of the period you paid for. Apple or Google handles refunds.`,
      },
      {
        heading: msg`What we can't promise`,
        body: msg`Websites change, and differ by region and account, so a purpose may stop working or a feed may get through. Errand is provided as it is, without warranty as far as the law allows. Your statutory rights are not affected.`,
      },
    ],
  },
};
