import { afterAll } from "vitest";

import { stopAllClients } from "./clients";

afterAll(stopAllClients);
