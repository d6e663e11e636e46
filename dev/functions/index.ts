import { createFunctions } from "@hatchport/functions/createFunctions";

import { createDevServerPorts } from "./ports";

export = createFunctions(createDevServerPorts());
