import { readBytes } from '../files/readBytes';
import { StaffError } from '../findings';
import { MAX_IMAGE_MB, MAX_IMAGE_MEGAPIXELS } from '../limits';

export const PHONE_IMAGE_TYPE = 'image/webp';

/** Leaves 8 pixels to each millimetre square of an ECG on A4. */
const LONGEST_SIDE = 2400;
const QUALITY = 92;
const FORMATS = ['png', 'jpeg', 'webp', 'gif', 'tiff'];

/** Upright, on white, and without the metadata in which a patient's name can hide. */
export async function phoneImage(path: string): Promise<Buffer> {
  const refuse = (): never => {
    throw new StaffError(
      `${path} is damaged, or is not a PNG, JPEG, WebP, GIF or TIFF picture.`,
    );
  };
  const { default: sharp } = await import('sharp');
  const original = sharp(await readBytes(path, MAX_IMAGE_MB), {
    limitInputPixels: false,
  });
  const {
    format,
    width,
    height,
    pages = 1,
  } = await original.metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new StaffError(
      `${path} is past the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
  if (pages > 1) {
    throw new StaffError(
      `${path} holds ${pages} pages or frames. Save the one to show as a PNG.`,
    );
  }

  const fitted = original
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    });
  // Drawings and charts often come out smaller with no loss at all.
  const [exact, close] = await Promise.all([
    fitted.clone().webp({ lossless: true, effort: 1 }).toBuffer(),
    fitted.clone().webp({ quality: QUALITY, smartSubsample: true }).toBuffer(),
  ]).catch(refuse);
  return exact.length <= close.length ? exact : close;
}
