import { createContext } from "react";

import type { AppPorts } from "@/types/ports";

export const PortsContext = createContext<AppPorts | undefined>(undefined);
