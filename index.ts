import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import type { Services } from "@/services";

import { createBilling } from "./device/billing";
import { createBlocker } from "./device/blocker";
import { clock } from "./device/clock";
import { DateTimeInput } from "./device/DateTimeInput";
import { links } from "./device/links";
import { createNotifier } from "./device/notifier";
import { siteData } from "./device/siteData";
import { WebSurface } from "./device/webSurface";

const services: Services = {
  billing: createBilling(),
  blocker: createBlocker(),
  clock,
  links,
  notifier: createNotifier(),
  siteData,
  DateTimeInput,
  WebSurface,
};

registerRootComponent(() => createElement(App, { services }));
