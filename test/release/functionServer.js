// Serves one built function as the platform does: alone in its process, with no emulator code around it.
const express = require("express");

const [bundleDirectory, functionName] = process.argv.slice(2);

const server = express()
  .use(express.json(), require(bundleDirectory)[functionName])
  .listen(0, "127.0.0.1", () => process.send(server.address().port));

process.on("disconnect", () => process.exit());
