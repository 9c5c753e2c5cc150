import type { Services } from "@/services";

import type { RecordStore } from "./recordStore";
import type { TimeStore } from "./timeStore";

/** What every feature's store is built from. */
export interface StoreContext extends Omit<Services, "WebSurface" | "DateTimeInput"> {
  records: RecordStore;
  time: TimeStore;
}
