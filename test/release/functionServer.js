// Serves one built function as the platform does: alone in its process, with no emulator code around it.
const express = require("express");

const [bundleDirectory, functionName] = process.argv.slice(2);
const builtFunction = require(bundleDirectory)[functionName];

/** A CloudEvent in binary mode has its attributes in `ce-` headers and its data in the body. */
async function handleCloudEvent(request, response) {
  const attributes = Object.entries(request.headers)
    .filter(([name]) => name.startsWith("ce-"))
    .map(([name, value]) => [name.replace("ce-", ""), value]);
  await builtFunction({
    ...Object.fromEntries(attributes),
    datacontenttype: request.get("content-type"),
    data: request.body,
  });
  response.sendStatus(204);
}

const server = express()
  .use(express.json(), express.raw({ type: "application/protobuf" }))
  .use(builtFunction.__endpoint.eventTrigger ? handleCloudEvent : builtFunction)
  .listen(0, "127.0.0.1", () => process.send(server.address().port));

process.on("disconnect", () => process.exit());
