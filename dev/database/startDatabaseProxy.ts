import { connect, createServer, type Socket } from 'node:net';
import { listenOnFreePort, LOOPBACK_HOST } from '../loopback';

const DEFAULT_PORT = 5432;

function connectToDatabase({ hostname, port, searchParams }: URL): Socket {
  const portNumber = Number(port || DEFAULT_PORT);
  const socketDirectory = searchParams.get('host');
  return socketDirectory
    ? connect(`${socketDirectory}/.s.PGSQL.${portNumber}`)
    : connect(portNumber, hostname);
}

/** A loopback TCP proxy that can drop all traffic without closing a connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const sockets = new Set<Socket>();
  let isDropping = false;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket
      .on('error', () => socket.destroy())
      .on('close', () => sockets.delete(socket));
  }

  const server = createServer({ allowHalfOpen: true }, client => {
    trackSocket(client);
    if (!isDropping) {
      client
        .pipe(trackSocket(connectToDatabase(new URL(databaseUrl))))
        .pipe(client);
    }
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${await listenOnFreePort(server)}`;
  proxyUrl.searchParams.delete('host');

  return {
    databaseUrl: proxyUrl.href,
    startDropping() {
      isDropping = true;
      sockets.forEach(socket => socket.unpipe());
    },
    /** Forwards new connections only, as after a failover. */
    stopDropping() {
      isDropping = false;
    },
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
