import { createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';

import { closeServer, listenOnPort, LOOPBACK_HOST } from './listen';

export interface MailCatcher {
  port: number;
  stop(): Promise<void>;
}

type CodeListener = (recipient: string, code: string) => void;

/** Starts a loopback SMTP server that delivers nothing and reports the code in each message. */
export async function startMailCatcher(port: number, onCode: CodeListener): Promise<MailCatcher> {
  const server = createServer((socket) => handleConnection(socket, onCode));
  return { port: await listenOnPort(server, LOOPBACK_HOST, port), stop: () => closeServer(server) };
}

function handleConnection(socket: Socket, onCode: CodeListener): void {
  let recipient = '';
  let isReadingMessage = false;

  function handleMessageLine(line: string): void {
    // The plain-text part has the code on a line of its own.
    if (/^\d{6}$/.test(line)) onCode(recipient, line);
    if (line === '.') {
      isReadingMessage = false;
      socket.write('250 OK\r\n');
    }
  }

  function handleCommand(line: string): void {
    const command = line.slice(0, 4).toUpperCase();
    if (command === 'RCPT') recipient = /<(.*)>/.exec(line)?.[1] ?? '';
    isReadingMessage = command === 'DATA';
    if (command === 'QUIT') socket.end('221 Closing\r\n');
    else socket.write(isReadingMessage ? '354 Send the message\r\n' : '250 OK\r\n');
  }

  createInterface({ input: socket, crlfDelay: Infinity })
    .on('line', (line) => (isReadingMessage ? handleMessageLine(line) : handleCommand(line)))
    .on('error', () => socket.destroy());
  socket.write('220 localhost ESMTP\r\n');
}
