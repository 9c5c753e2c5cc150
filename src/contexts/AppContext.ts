import { createContext } from "react";

import type { Services } from "@/services";
import type { Stores } from "@/store";

export const AppContext = createContext<(Stores & { services: Services }) | undefined>(undefined);
