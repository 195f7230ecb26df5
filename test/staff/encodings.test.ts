import { isUtf8 } from 'node:buffer';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { readCsv } from '../../server/staff/files/readCsv';

const folder = mkdtempSync(join(tmpdir(), 'corsia-encodings-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function readBack(stem: string, encoding: string, options = {}) {
  const path = join(folder, 'a.csv');
  writeFileSync(
    path,
    iconv.encode(`Codice;Domanda\nq1;${stem}\n`, encoding, options),
  );
  const { rows } = await readCsv(path, cells => cells.includes('Domanda'));
  return {
    stem: rows[1].cells[1],
    faults: rows[1].faults.map(({ text }) => text),
  };
}

test('a plain CSV whose accents also spell UTF-8 is refused with the cause', async () => {
  const signs = [...'…’”»\u00A0–—°²'];
  const followed = (texts: string[]) =>
    texts.flatMap(text => signs.map(sign => text + sign));
  const stems = [
    ...followed(['È', 'PERCHÉ', 'SÌ', 'LUNEDÌ', 'PUÒ', 'PIÙ', '3 ×', 'ß']),
    ...followed(followed(['età', 'è', 'perché', 'così'])),
    'può…”»',
  ].filter(stem => isUtf8(iconv.encode(stem, 'cp1252')));
  expect(stems.length).toBeGreaterThan(300);

  for (const stem of stems) {
    const { faults } = await readBack(`${stem} vero`, 'cp1252');
    expect([stem, ...faults]).toEqual([
      stem,
      expect.stringContaining('saved as plain "CSV"'),
    ]);
  }
});

test.each([
  'È… «SÌ», perché l’età può…”',
  'Qual è l’età più a rischio?'.normalize('NFD'),
  'Sindromi di Sjögren e di Behçet'.normalize('NFD'),
  'V̇O₂ e V̇/Q̇',
  'La media x̄, x̅ o X̅',
  'APOE ɛ4, TNF-ɑ e IFN-ɣ',
  'Corpi di Babeș',
  'Lə specializzandə',
  'β ≥ 3 × 10⁹ µg ± 1 → ♀ ✔️',
  'Malattia di moyamoya (もやもや病): qual è il segno? 蜘蛛',
])('UTF-8 with no mark keeps "%s"', async stem => {
  expect(await readBack(stem, 'utf8')).toEqual({
    stem: stem.normalize('NFC'),
    faults: [],
  });
});

test('"CSV UTF-8" is taken at its word, whatever its letters', async () => {
  expect(await readBack('Agopuntura (针灸)', 'utf8', { addBOM: true })).toEqual(
    {
      stem: 'Agopuntura (针灸)',
      faults: [],
    },
  );
});
