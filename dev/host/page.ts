import { readdirSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

export interface PageFile {
  contentType: string;
  body: string | Buffer;
}

/** By the path that each is served at. */
export type PageFiles = Map<string, PageFile>;

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

const WEB_FOLDER = path.join(__dirname, '../web');
const FONT_FOLDER = path.join(__dirname, '../../src/assets/fonts');

function webFile(name: string): string {
  return readFileSync(path.join(WEB_FOLDER, name), 'utf8');
}

/** As on Android, a font's family is the name of its file. */
function fontFace(file: string): string {
  return `@font-face { font-family: '${path.parse(file).name}'; src: url('/fonts/${file}'); }`;
}

/** The page that runs the script at `scriptUrl`, with all else that it loads. */
export function pageFiles(scriptUrl: string): PageFiles {
  const fonts = readdirSync(FONT_FOLDER).filter(file => /\.[ot]tf$/.test(file));
  const html = webFile('index.html').replace('%SCRIPT_URL%', scriptUrl);
  const files: PageFiles = new Map([
    ['/', { contentType: 'text/html', body: html }],
    [
      '/favicon.svg',
      { contentType: 'image/svg+xml', body: webFile('favicon.svg') },
    ],
    ['/page.css', { contentType: 'text/css', body: webFile('page.css') }],
    [
      '/fonts.css',
      { contentType: 'text/css', body: fonts.map(fontFace).join('\n') },
    ],
  ]);
  for (const font of fonts) {
    files.set(`/fonts/${font}`, {
      contentType: 'font/sfnt',
      body: readFileSync(path.join(FONT_FOLDER, font)),
    });
  }
  return files;
}

export function pathOf(request: IncomingMessage): string {
  return (request.url ?? '/').replace(/\?.*/, '');
}

export function serveFiles(files: PageFiles): Middleware {
  return (request, response, next) => {
    const file = files.get(pathOf(request));
    if (!file) return next();
    response.writeHead(200, {
      'Content-Type': file.contentType,
      'Cache-Control': 'no-store',
    });
    response.end(file.body);
  };
}
