import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

// An SMPP 3.4 PDU starts with four 32-bit integers: length, command id, status and sequence number.
const HEADER_BYTES = 16;
const SUBMIT_SM = 0x04;
const BIND_TRANSCEIVER = 0x09;
const RESPONSE_FLAG = 0x8000_0000;

/** The body is one C string: the system id after a bind, and the message id after a submission. */
function createResponse(request) {
  const response = Buffer.concat([request.subarray(0, HEADER_BYTES), Buffer.from('1\0')]);
  response.writeUInt32BE(response.length, 0);
  response.writeUInt32BE(RESPONSE_FLAG + request.readUInt32BE(4), 4);
  return response;
}

/** Returns the bytes of an optional parameter: tag, length and value. */
export function encodeTlv(tag, value) {
  const header = Buffer.alloc(4);
  header.writeUInt16BE(tag, 0);
  header.writeUInt16BE(value.length, 2);
  return Buffer.concat([header, Buffer.from(value)]);
}

/** Stands in for the SMS provider until the test ends. `submissions` holds each submit_sm PDU. */
export async function startSmppServer() {
  const submissions = [];
  const server = createServer((socket) => {
    let unreadBytes = Buffer.alloc(0);
    socket.on('error', () => socket.destroy());
    socket.on('data', (chunk) => {
      unreadBytes = Buffer.concat([unreadBytes, chunk]);
      while (unreadBytes.length >= HEADER_BYTES && unreadBytes.length >= unreadBytes.readUInt32BE(0)) {
        const pdu = unreadBytes.subarray(0, unreadBytes.readUInt32BE(0));
        unreadBytes = unreadBytes.subarray(pdu.length);
        const commandId = pdu.readUInt32BE(4);
        if (commandId === SUBMIT_SM) submissions.push(pdu);
        if (commandId === SUBMIT_SM || commandId === BIND_TRANSCEIVER) socket.write(createResponse(pdu));
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { port: server.address().port, submissions };
}
