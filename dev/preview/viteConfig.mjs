import { fileURLToPath } from 'node:url';
import { rnw } from 'vite-plugin-rnw';

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Drops the requests of a browser whose preview has airplane mode on. */
function dropInAirplaneMode(request) {
  if (request.headers.cookie?.includes('airplaneMode=true')) {
    request.socket.destroy();
    return false;
  }
  return undefined;
}

/** Returns the preview's Vite configuration. It proxies /api to `serverUrl`, so the server needs no CORS. */
export function createPreviewConfig(serverUrl) {
  return {
    configFile: false,
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    logLevel: 'error',
    plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [resolvePath('index.html'), resolvePath('phone.html')],
      },
    },
    server: {
      host: '127.0.0.1',
      proxy: {
        '/api/': {
          target: serverUrl,
          ws: true,
          bypass: dropInAirplaneMode,
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  };
}
