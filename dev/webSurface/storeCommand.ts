import type { HostMessage, StoreCommand } from "../host/protocol";

const COMMAND_TIMEOUT_MS = 20_000;

export function sendStoreCommand(hostUrl: string, command: StoreCommand): Promise<void> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(hostUrl);
    const timer = setTimeout(() => {
      reject(new Error(`${command.type} timed out after ${COMMAND_TIMEOUT_MS} ms`));
      socket.close();
    }, COMMAND_TIMEOUT_MS);

    socket.onopen = () => socket.send(JSON.stringify(command));
    socket.onmessage = ({ data }) => {
      const reply: HostMessage = JSON.parse(data);
      if (reply.type === "error") reject(new Error(reply.message));
      else resolve();
    };
    socket.onclose = () => {
      clearTimeout(timer);
      reject(new Error(`${command.type} failed: the host at ${hostUrl} is unreachable`));
    };
  });
}
