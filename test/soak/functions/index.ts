import { createDevServerPorts } from "@hatchport/dev/functions/ports";
import { createFunctions } from "@hatchport/functions/createFunctions";
import { onInit } from "firebase-functions/core";

import { crashOnSignal } from "../crashSignal";

onInit(crashOnSignal);

/** The app's functions, in processes that the soak can crash. */
export = createFunctions(createDevServerPorts());
