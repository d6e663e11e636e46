import { AppError } from "@hatchport/domain";

import { HEARTBEAT_TIMEOUT_MS, STAGE_SOCKET_PATH, type ClientMessage, type ServerMessage } from "../protocol";

interface StageSocketListener {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  /** The server refused the client, closed the socket or stopped responding. */
  onFailure(error: Error): void;
}

export interface StageSocket {
  send(message: ClientMessage): void;
  /** Closes the socket without calling the listener again. */
  close(): void;
}

export function openStageSocket(baseUrl: string, listener: StageSocketListener): StageSocket {
  const socket = new WebSocket(baseUrl.replace(/^http/, "ws") + STAGE_SOCKET_PATH);
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeout);
    timeout = setTimeout(
      () => listener.onFailure(new Error(`The stage server sent nothing for ${HEARTBEAT_TIMEOUT_MS} ms`)),
      HEARTBEAT_TIMEOUT_MS,
    );
  }

  restartTimeout();
  socket.onopen = () => listener.onOpen();
  socket.onclose = ({ code }) => listener.onFailure(new Error(`The stage socket closed with code=${code}`));
  socket.onmessage = ({ data }) => {
    restartTimeout();
    const message: ServerMessage = JSON.parse(data);
    if (message.type === "refusal")
      listener.onFailure(new AppError(message.code, message.message, message.params));
    else listener.onMessage(message);
  };

  return {
    send(message) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
    },
    close() {
      clearTimeout(timeout);
      socket.onopen = socket.onclose = socket.onmessage = null;
      socket.close();
    },
  };
}
