import type { HttpServer } from './HttpServer';

/** `close` ends only idle connections. A busy one would stay open after its response and block the shutdown. */
export function registerConnectionDraining(app: HttpServer): void {
  let isClosing = false;
  app.addHook('preClose', done => {
    isClosing = true;
    // Applies to responses whose headers are already sent.
    app.server.keepAliveTimeout = 1;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
