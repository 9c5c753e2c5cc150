import type { ComponentType } from "react";

import type { Billing } from "./billing";
import type { Blocker } from "./blocker";
import type { Clock } from "./clock";
import type { DateTimeInputProps } from "./dateTimeInput";
import type { Notifier } from "./notifier";
import type { SiteData } from "./siteData";
import type { SystemLinks } from "./systemLinks";
import type { WebSurfaceProps } from "./webSurface";

/** Everything that an entry point hands to the app. */
export interface Services {
  billing: Billing;
  blocker: Blocker;
  clock: Clock;
  links: SystemLinks;
  notifier: Notifier;
  siteData: SiteData;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  WebSurface: ComponentType<WebSurfaceProps>;
}
