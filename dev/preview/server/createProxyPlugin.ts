import type { IncomingMessage } from 'node:http';
import type { Connect, Plugin, ProxyOptions } from 'vite';
import {
  convertToProxyPath,
  listProxyRoutes,
  PROXY_TARGETS_PATH,
  type ProxyTargets,
} from '../proxyPaths';

/**
 * Serves the API and the fakes on the preview's origin. The app then needs no
 * CORS, and the web view's iframe can load the payment pages and read their URLs.
 */
export function createProxyPlugin({ apiUrl, fakesUrl }: ProxyTargets): Plugin {
  const targets = { apiUrl, fakesUrl };

  function allowFraming({ headers }: IncomingMessage): void {
    delete headers['content-security-policy'];
    delete headers['x-frame-options'];
    if (headers.location) {
      headers.location = convertToProxyPath(headers.location, targets);
    }
  }

  function serveTargets(server: { middlewares: Connect.Server }): void {
    server.middlewares.use(PROXY_TARGETS_PATH, (_request, response) => {
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(targets));
    });
  }

  const proxy = Object.fromEntries(
    listProxyRoutes(targets).map(({ path, origin }): [string, ProxyOptions] => [
      `${path}/`,
      {
        target: origin,
        changeOrigin: true,
        rewrite: requestPath => requestPath.slice(path.length),
        configure: proxyServer => proxyServer.on('proxyRes', allowFraming),
      },
    ]),
  );

  return {
    name: 'proxy',
    config: () => ({ server: { proxy }, preview: { proxy } }),
    configureServer: serveTargets,
    configurePreviewServer: serveTargets,
  };
}
