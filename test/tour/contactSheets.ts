import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DEVICES, SCREENS_FOLDER } from './captures';

const SHEETS_FOLDER = path.join(SCREENS_FOLDER, 'sheets');
const SHEET_WIDTH = 2500;
const SHEET_ROWS = 2;
const GAP = 24;

const STRIP_FILE = path.join(__dirname, '../../docs/screens.png');
const STRIP = [
  ['it-390-light', 'home'],
  ['it-390-light', 'question'],
  ['it-390-light', 'summary'],
  ['it-390-light', 'result'],
  ['it-390-light', 'progress'],
  ['it-390-dark', 'attempt-review'],
];

const svg = (width: number, height: number, shapes: string) =>
  Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`);

const canvas = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } });

async function drawSheets(look: string, files: string[]) {
  const size = await sharp(files[0]).metadata();
  const [width, height] = [size.width + GAP, size.height + GAP];
  const columns = Math.round(SHEET_WIDTH / width);
  const perSheet = columns * SHEET_ROWS;
  for (let sheet = 0; sheet * perSheet < files.length; sheet++) {
    const shown = files.slice(sheet * perSheet, (sheet + 1) * perSheet);
    const cells = shown.flatMap((file, i) => {
      const left = (i % columns) * width + GAP / 2;
      const top = Math.floor(i / columns) * height;
      const name = `<text y="18" font-family="sans-serif" font-size="15">${path.parse(file).name}</text>`;
      return [
        { input: svg(size.width, GAP, name), left, top },
        { input: file, left, top: top + GAP },
      ];
    });
    const rows = Math.ceil(shown.length / columns);
    await canvas(columns * width, rows * height, '#B8B8C0')
      .composite(cells)
      .toFile(path.join(SHEETS_FOLDER, `${look}-${sheet + 1}.png`));
  }
}

async function drawStrip(files: string[]) {
  const { width, height } = DEVICES[390];
  const outline = (paint: string) =>
    svg(
      width,
      height,
      `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="36" ${paint}/>`,
    );
  const cells = files.map(async (file, i) => ({
    input: await sharp(file)
      .composite([
        { input: outline(''), blend: 'dest-in' },
        { input: outline('fill="none" stroke="#B8B8C0" stroke-width="2"') },
      ])
      .toBuffer(),
    left: i * (width + GAP),
    top: 0,
  }));
  await canvas(files.length * (width + GAP) - GAP, height, '#0000')
    .composite(await Promise.all(cells))
    .png({ palette: true })
    .toFile(STRIP_FILE);
}

/** Gathers the captures of each look into sheets, and redraws the README's strip. */
export default async function drawContactSheets() {
  await mkdir(SHEETS_FOLDER, { recursive: true });
  const captures = new Map<string, string[]>();
  for (const look of await readdir(SCREENS_FOLDER)) {
    const folder = path.join(SCREENS_FOLDER, look);
    if (folder === SHEETS_FOLDER) continue;
    const names = (await readdir(folder)).sort();
    captures.set(
      look,
      names.map(name => path.join(folder, name)),
    );
  }
  await Promise.all(
    [...captures]
      .filter(([, files]) => files.length > 0)
      .map(([look, files]) => drawSheets(look, files)),
  );

  const strip = STRIP.flatMap(
    ([look, stop]) =>
      captures.get(look)?.find(file => file.endsWith(`.${stop}.png`)) ?? [],
  );
  if (strip.length === STRIP.length) await drawStrip(strip);
  console.log(`Contact sheets: ${path.relative('.', SHEETS_FOLDER)}`);
}
