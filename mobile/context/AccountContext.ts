import type { User } from "@hatchport/domain";
import { createContext } from "react";

import type { Session } from "@/services/session";

export const SessionContext = createContext<Session | undefined>(undefined);
export const ProfileContext = createContext<User | undefined>(undefined);
