import { once } from "node:events";
import http2, { type ClientHttp2Session, type IncomingHttpHeaders, type ServerHttp2Stream } from "node:http2";
import type { AddressInfo } from "node:net";

import { LOOPBACK_HOST } from "@hatchport/dev/stack/settings";

import { isIntactListenResponse } from "./firestoreResponses";

/** A gRPC message starts with a compression flag and a 32-bit length. */
const PREFIX_LENGTH = 5;
/** A Firestore response holds at most one document of 1 MiB. */
const MAX_MESSAGE_LENGTH = 2 ** 21;
/** A malformed length can be plausible, and its message then never completes. */
const PARTIAL_MESSAGE_TIMEOUT_MS = 3000;
const UNAVAILABLE_TRAILERS = { "grpc-status": "14", "grpc-message": "Malformed gRPC message" };

export type ResponseObserver = (message: Buffer) => void;

interface ProxyOptions {
  /** A free port is chosen by default. */
  port?: number;
  createObserver?(methodName: string): ResponseObserver;
}

/** Returns the messages in `buffer` without their prefixes, unless the last is partial or one is malformed. */
function splitMessages(buffer: Buffer): Buffer[] | "partial" | "malformed" {
  const messages: Buffer[] = [];
  let remainder = buffer;
  while (remainder.length >= PREFIX_LENGTH) {
    const endOffset = PREFIX_LENGTH + remainder.readUInt32BE(1);
    if (remainder[0] !== 0 || endOffset > MAX_MESSAGE_LENGTH) return "malformed";
    if (remainder.length < endOffset) break;
    messages.push(remainder.subarray(PREFIX_LENGTH, endOffset));
    remainder = remainder.subarray(endOffset);
  }
  return remainder.length > 0 ? "partial" : messages;
}

function forwardCall(
  call: ServerHttp2Stream,
  headers: IncomingHttpHeaders,
  upstream: ClientHttp2Session,
  createObserver: ProxyOptions["createObserver"],
) {
  const methodName = headers[":path"]!.split("/").at(-1)!;
  const observeResponse = createObserver?.(methodName);
  const request = upstream.request(headers);
  let pendingBytes: Buffer = Buffer.alloc(0);
  let partialMessageTimer: NodeJS.Timeout | undefined;
  let trailers: IncomingHttpHeaders = UNAVAILABLE_TRAILERS;

  /** Nothing is forwarded before a message boundary, because what follows a message can prove it malformed. */
  function forwardChunk(chunk: Buffer) {
    clearTimeout(partialMessageTimer);
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    const messages = splitMessages(pendingBytes);
    if (messages === "partial") {
      partialMessageTimer = setTimeout(() => request.destroy(), PARTIAL_MESSAGE_TIMEOUT_MS);
    } else if (
      messages === "malformed" ||
      (methodName === "Listen" && !messages.every(isIntactListenResponse))
    ) {
      request.destroy();
    } else {
      for (const message of messages) observeResponse?.(message);
      call.write(pendingBytes);
      pendingBytes = Buffer.alloc(0);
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
    session.on("stream", (call, headers) => forwardCall(call, headers, upstream, createObserver));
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
