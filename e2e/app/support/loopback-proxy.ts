import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { ListenerSet } from './fakes/listener-set';

const HOST = '127.0.0.1';
const REQUEST_LINE_PATTERN = /^[A-Z]+ \S+(?= HTTP\/1)/;

/** After `drop_reply` the server has acted on the request. `stall` holds the connection open in silence. */
type Fault = 'drop_request' | 'drop_reply' | 'stall';

/** A TCP proxy between one phone and the test server, which injects the faults of a mobile network. */
export class LoopbackProxy {
  /** Each HTTP request that arrived, such as `GET /trips/active`. */
  readonly requestLines: string[] = [];
  readonly reachabilityListeners = new ListenerSet<boolean>();
  isServerReachable = true;
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private readonly phoneSockets = new Set<Socket>();
  private readonly pendingFaults: { pattern: RegExp; fault: Fault }[] = [];

  private constructor(private readonly serverPort: number) {}

  static async start(serverUrl: string) {
    const proxy = new LoopbackProxy(Number(new URL(serverUrl).port));
    await once(proxy.server.listen(0, HOST), 'listening');
    return proxy;
  }

  get url() {
    return `http://${HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  /** False is a phone that has signal but no route to the server. Open connections break. */
  setServerReachable(isServerReachable: boolean) {
    this.isServerReachable = isServerReachable;
    if (!isServerReachable) this.phoneSockets.forEach((socket) => socket.destroy());
    this.reachabilityListeners.emit(isServerReachable);
  }

  /** Applies `fault` once, to the next request whose line matches `pattern`. */
  failNextRequest(pattern: RegExp, fault: Fault) {
    this.pendingFaults.push({ pattern, fault });
  }

  listRequestLines(pattern: RegExp) {
    return this.requestLines.filter((line) => pattern.test(line));
  }

  /** Stops forwarding from the phone without closing anything, as in a dead zone. New connections work. */
  stallOpenConnections() {
    this.phoneSockets.forEach((socket) => socket.pause());
  }

  async stop() {
    this.setServerReachable(false);
    await once(this.server.close(), 'close');
  }

  private takeFault(requestLine: string) {
    const index = this.pendingFaults.findIndex(({ pattern }) => pattern.test(requestLine));
    return index === -1 ? undefined : this.pendingFaults.splice(index, 1)[0].fault;
  }

  private forwardConnection(phoneSocket: Socket) {
    const serverSocket = connect(this.serverPort, HOST);
    const closeConnection = () => {
      phoneSocket.destroy();
      serverSocket.destroy();
      this.phoneSockets.delete(phoneSocket);
    };
    let fault: Fault | undefined;

    this.phoneSockets.add(phoneSocket);
    phoneSocket.on('error', closeConnection).on('close', closeConnection);
    serverSocket.on('error', closeConnection).on('end', () => phoneSocket.end());
    serverSocket.on('data', (chunk) =>
      fault === 'drop_reply' ? closeConnection() : phoneSocket.write(chunk),
    );

    phoneSocket.on('data', (chunk) => {
      if (!this.isServerReachable) return closeConnection();
      const requestLine = REQUEST_LINE_PATTERN.exec(chunk.toString('latin1'))?.[0];
      if (requestLine) {
        this.requestLines.push(requestLine);
        fault = this.takeFault(requestLine);
      }
      if (fault === 'drop_request') closeConnection();
      else if (fault !== 'stall') serverSocket.write(chunk);
    });
  }
}
