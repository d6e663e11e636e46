import { once } from "node:events";
import http2, { type ClientHttp2Session, type IncomingHttpHeaders, type ServerHttp2Stream } from "node:http2";
import type { AddressInfo } from "node:net";

import { LOOPBACK_HOST } from "@hatchport/dev/stack/settings";

/** A gRPC message starts with a compression flag and a 32-bit length. */
const PREFIX_LENGTH = 5;
/** A Firestore response holds at most one document of 1 MiB. */
const MAX_MESSAGE_LENGTH = 2 ** 21;
/** A malformed length can be plausible, and its message then never completes. */
const PARTIAL_MESSAGE_TIMEOUT_MS = 3000;
const UNAVAILABLE_TRAILERS = { "grpc-status": "14", "grpc-message": "Malformed gRPC message" };

export type ResponseObserver = (message: Buffer) => void;

/** Returns the whole messages at the start of `buffer`, with their prefixes, or null if one is malformed. */
function splitMessages(buffer: Buffer) {
  const messages: Buffer[] = [];
  let remainder = buffer;
  while (remainder.length >= PREFIX_LENGTH) {
    const endOffset = PREFIX_LENGTH + remainder.readUInt32BE(1);
    if (remainder[0] !== 0 || endOffset > MAX_MESSAGE_LENGTH) return null;
    if (remainder.length < endOffset) break;
    messages.push(remainder.subarray(0, endOffset));
    remainder = remainder.subarray(endOffset);
  }
  return { messages, remainder };
}

function forwardCall(
  call: ServerHttp2Stream,
  headers: IncomingHttpHeaders,
  upstream: ClientHttp2Session,
  observeResponse?: ResponseObserver,
) {
  const request = upstream.request(headers);
  let remainder: Buffer = Buffer.alloc(0);
  let partialMessageTimer: NodeJS.Timeout | undefined;
  let trailers: IncomingHttpHeaders = UNAVAILABLE_TRAILERS;

  function forwardChunk(chunk: Buffer) {
    clearTimeout(partialMessageTimer);
    const split = splitMessages(Buffer.concat([remainder, chunk]));
    if (!split) return request.destroy();
    remainder = split.remainder;
    if (remainder.length > 0)
      partialMessageTimer = setTimeout(() => request.destroy(), PARTIAL_MESSAGE_TIMEOUT_MS);
    for (const message of split.messages) {
      observeResponse?.(message.subarray(PREFIX_LENGTH));
      call.write(message);
    }
  }

  request.on("trailers", (received) => (trailers = received));
  request.on("response", (responseHeaders) => {
    if (call.closed || call.destroyed) return;
    const hasBody = !("grpc-status" in responseHeaders);
    call.respond(responseHeaders, { endStream: !hasBody, waitForTrailers: hasBody });
    request.on("data", forwardChunk);
    for (const event of ["end", "close"]) request.on(event, () => call.end());
  });
  request.on("error", () => call.destroy());
  call.on("wantTrailers", () => call.sendTrailers(trailers));
  for (const event of ["error", "close"]) call.on(event, () => request.close(http2.constants.NGHTTP2_CANCEL));
  call.pipe(request);
}

interface ProxyOptions {
  /** A free port is chosen by default. */
  port?: number;
  createObserver?(methodName: string): ResponseObserver;
}

/**
 * Forwards gRPC to a loopback port, and ends a call as UNAVAILABLE at a malformed response. The Firestore
 * emulator sends one when a write races with the start or end of a listener (firebase-tools issue 8654).
 * The SDK would take that for RESOURCE_EXHAUSTED and stay offline for a minute.
 */
export async function startGrpcProxy(upstreamPort: number, { port = 0, createObserver }: ProxyOptions = {}) {
  const sessions = new Set<http2.ServerHttp2Session>();
  const server = http2.createServer().on("session", (session) => {
    sessions.add(session);
    const upstream = http2.connect(`http://${LOOPBACK_HOST}:${upstreamPort}`);
    for (const event of ["error", "goaway", "close"]) upstream.on(event, () => session.destroy());
    session.on("close", () => {
      sessions.delete(session);
      upstream.destroy();
    });
    session.on("stream", (call, headers) =>
      forwardCall(call, headers, upstream, createObserver?.(headers[":path"]!.split("/").at(-1)!)),
    );
  });
  await once(server.listen(port, LOOPBACK_HOST).unref(), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      sessions.forEach((session) => session.destroy());
      await once(server.close(), "close");
    },
  };
}
