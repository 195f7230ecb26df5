import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import type { AuthoredQuestion } from '../../../core/records/content';
import type { Queries } from '../../db/database';
import { StaffError } from '../findings';
import { quoted } from '../wording';
import { inReportedBatches } from './batches';
import type { Checked } from './checkRecords';
import { PHONE_IMAGE_TYPE, phoneImage } from './phoneImage';
import type { Publication } from './publication';

const IMAGES_AT_ONCE = 2;
const WEB_ADDRESS = /^https?:\/\//;

async function storeImage(db: Queries, path: string): Promise<string> {
  const bytes = await phoneImage(path);
  const hash = createHash('sha256').update(bytes).digest('hex');
  await db
    .insertInto('images')
    .values({ hash, content_type: PHONE_IMAGE_TYPE, bytes })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return hash;
}

/**
 * Gives the hash of each image file, by the path that names it. Each is stored
 * as soon as it is made, so that memory stays flat. A URL is never fetched.
 */
export async function storeImages(
  { trx, stored, findings, settings }: Publication,
  questions: readonly Checked<AuthoredQuestion>[],
): Promise<Map<string, string>> {
  const uses = questions.flatMap(
    ({ place, fields: { id = '', images = [] } }) =>
      images
        .filter(
          image => !stored.questions.get(id)?.record.images.includes(image),
        )
        .map(image => ({ place, image })),
  );
  const hashes = new Map<string, string>();
  const faults = new Map<string, string>();

  async function take(image: string): Promise<void> {
    if (WEB_ADDRESS.test(image)) {
      if (!URL.canParse(image))
        faults.set(image, `${quoted(image)} is not a valid address.`);
      return;
    }
    try {
      const path = resolve(settings.imageFolder, image.replaceAll('\\', '/'));
      hashes.set(image, await storeImage(trx, path));
    } catch (error) {
      if (!(error instanceof StaffError)) throw error;
      faults.set(image, error.message);
    }
  }

  const images = [...new Set(uses.map(use => use.image))];
  for (const batch of inReportedBatches(
    images,
    IMAGES_AT_ONCE,
    'Preparing images',
    settings.progress,
  )) {
    await Promise.all(batch.map(take));
  }
  for (const { place, image } of uses) {
    const fault = faults.get(image);
    if (fault) findings.problem(place, `the image ${fault}`);
  }
  return hashes;
}
