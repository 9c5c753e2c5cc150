import "./panel/panel.css";

import { registerRootComponent } from "expo";
import { createPortal } from "react-dom";

import { App } from "@/app/App";
import type { Services } from "@/services";

import { DevPanel } from "./panel/DevPanel";
import { NotificationShade } from "./panel/NotificationShade";
import { billing } from "./standIns/billing";
import { blocker } from "./standIns/blocker";
import { clock } from "./standIns/clock";
import { controls } from "./standIns/controls";
import { DateTimeInput } from "./standIns/DateTimeInput";
import { links } from "./standIns/links";
import { notifier } from "./standIns/notifier";
import { siteData, WebSurface } from "./standIns/webView";

const services: Services = {
  billing,
  blocker,
  clock,
  links,
  notifier,
  siteData,
  DateTimeInput,
  WebSurface,
};

// For the browser tests and the console.
Object.assign(window, { phone: controls });

function DevApp() {
  return (
    <>
      <App services={services} />
      {createPortal(<DevPanel />, document.body)}
      {createPortal(<NotificationShade />, document.body)}
    </>
  );
}

registerRootComponent(DevApp);
