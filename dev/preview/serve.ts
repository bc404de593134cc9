import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  createConnectMiddleware,
  loadConfig,
  type ReportableEvent,
} from 'metro';

const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_PORT = '8081';
const MAX_PORT = 65_535;
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.ttf': 'font/ttf',
  '.wav': 'audio/wav',
};

/** Maps each URL path that is served from disk to its file. Metro serves every other path. */
function listStaticFiles(): Map<string, string> {
  const iconFontPath =
    require.resolve('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
  const listDirectory = (
    urlPrefix: string,
    directory: string,
  ): [string, string][] =>
    readdirSync(directory)
      .filter(name => path.extname(name) in CONTENT_TYPES)
      .map(name => [`${urlPrefix}/${name}`, path.join(directory, name)]);
  return new Map([
    ['/', path.join(__dirname, 'index.html')],
    ['/preview.css', path.join(__dirname, 'preview.css')],
    ...listDirectory('/fonts', path.dirname(iconFontPath)),
    ...listDirectory(
      '/fonts',
      path.join(PROJECT_DIRECTORY, 'src/assets/fonts'),
    ),
    ...listDirectory(
      '/sounds',
      path.join(PROJECT_DIRECTORY, 'src/assets/sounds'),
    ),
  ]);
}

function parsePort(): number {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: DEFAULT_PORT } },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `--port must be an integer from 1 to ${MAX_PORT}, not "${values.port}"`,
    );
  }
  return port;
}

function reportBuildError(event: ReportableEvent): void {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

async function servePreview(): Promise<void> {
  const port = parsePort();
  const config = await loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/metro.config.js'),
    port,
  });
  const { middleware } = await createConnectMiddleware({
    ...config,
    reporter: { update: reportBuildError },
  });
  const staticFiles = listStaticFiles();
  const server = createServer((request, response) => {
    const filePath = staticFiles.get(request.url?.split('?')[0] ?? '/');
    if (filePath) {
      response.writeHead(200, {
        'Content-Type': CONTENT_TYPES[path.extname(filePath)],
      });
      response.end(readFileSync(filePath));
    } else {
      middleware(request, response, () => response.writeHead(404).end());
    }
  });
  server.on('error', (error: NodeJS.ErrnoException) =>
    exitWithError(
      error.code === 'EADDRINUSE'
        ? new Error(
            `Port ${port} is in use. Choose another with: npm run dev -- --port N`,
          )
        : error,
    ),
  );
  server.listen(port, LOOPBACK_HOST, () =>
    console.log(`Tautline preview: http://localhost:${port}/`),
  );
}

function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

servePreview().catch(exitWithError);
