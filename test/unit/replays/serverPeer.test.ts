import { Socket } from "node:dgram";
import dns from "node:dns";

import { LOOPBACK_HOST } from "@hatchport/dev/stack/settings";
import { answerOffer, createServerPeer } from "@hatchport/dev/stage/server/serverPeer";
import { afterEach, expect, test, vi } from "vitest";

afterEach(() => vi.restoreAllMocks());

/** Answers an offer that has an mDNS candidate, with datagrams and name resolution replaced by mocks. */
async function negotiateWithoutNetwork() {
  const sendDatagram = vi.spyOn(Socket.prototype, "send").mockImplementation(() => {});
  const resolveName = vi.spyOn(dns.promises, "lookup").mockRejectedValue(new Error("DNS is mocked"));
  const [client, server] = [createServerPeer(LOOPBACK_HOST), createServerPeer(LOOPBACK_HOST)];
  client.addTransceiver("audio");
  const { sdp } = await client.createOffer();
  const answerSdp = await answerOffer(server, `${sdp}a=candidate:1 1 udp 1 device.local 50000 typ host\r\n`);
  await Promise.all([client.close(), server.close()]);
  return { answerSdp, sendDatagram, resolveName };
}

test("answering an offer sends no datagram and resolves no name", async () => {
  const { answerSdp, sendDatagram, resolveName } = await negotiateWithoutNetwork();
  expect(answerSdp).toContain("a=ice-lite");
  expect(sendDatagram).not.toHaveBeenCalled();
  expect(resolveName).not.toHaveBeenCalled();
});

test("a server on loopback has only loopback candidates", async () => {
  const { answerSdp } = await negotiateWithoutNetwork();
  const addresses = [...answerSdp.matchAll(/^a=candidate:(?:\S+ ){4}(\S+)/gm)].map((match) => match[1]);
  expect(addresses).toEqual([LOOPBACK_HOST]);
});
