import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_PORTS: Record<string, number> = { 'postgres:': 5432, 'postgresql:': 5432, 'redis:': 6379 };

interface Connection {
  client: Socket;
  upstream: Socket;
  isFrozen: boolean;
}

function forwardData(connection: Connection, source: Socket, destination: Socket): void {
  source.on('data', (data) => connection.isFrozen || destination.write(data));
  source.on('close', () => connection.isFrozen || destination.end());
  source.on('error', () => source.destroy());
}

/** Forwards a loopback port to the server at `targetUrl`, and breaks the connections on request. */
export class TcpProxy {
  /** `targetUrl` with the proxy's host and port. */
  url = '';
  private isDown = false;
  private readonly connections = new Set<Connection>();
  private readonly server = createServer({ noDelay: true }, (client) => this.acceptConnection(client));

  private constructor(private readonly targetUrl: URL) {}

  static async start(targetUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(new URL(targetUrl));
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(targetUrl);
    url.host = `127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    proxy.url = url.toString();
    return proxy;
  }

  /** The target does not learn of the cut of a frozen connection. */
  cutConnections(): void {
    for (const { client } of this.connections) client.destroy();
  }

  /** The open connections lose all further data, as in a network partition. New connections work. */
  freezeConnections(): void {
    for (const connection of this.connections) connection.isFrozen = true;
  }

  startOutage(): void {
    this.isDown = true;
    this.cutConnections();
  }

  endOutage(): void {
    this.isDown = false;
  }

  close(): void {
    this.server.close();
    this.cutConnections();
    for (const { upstream } of this.connections) upstream.destroy();
  }

  private acceptConnection(client: Socket): void {
    if (this.isDown) {
      client.resetAndDestroy();
      return;
    }
    const { hostname, port, protocol } = this.targetUrl;
    const upstream = connect({
      host: hostname,
      port: Number(port || DEFAULT_PORTS[protocol]),
      noDelay: true,
    });
    const connection = { client, upstream, isFrozen: false };
    this.connections.add(connection);
    upstream.on('close', () => this.connections.delete(connection));
    forwardData(connection, client, upstream);
    forwardData(connection, upstream, client);
  }
}
