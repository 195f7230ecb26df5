import path from 'node:path';
import { readJson } from '../../server/staff/publishing/jsonDraft';
import { sampleContent } from '../content';

export interface ContentSource {
  content: unknown;
  imageFolder: string;
}

export const SAMPLE_FOLDER = path.join(__dirname, '../content');

/** The sample content, then that of `paperFile` if there is one. */
export async function contentSources(
  paperFile?: string,
): Promise<ContentSource[]> {
  const samples: ContentSource = {
    content: sampleContent,
    imageFolder: SAMPLE_FOLDER,
  };
  if (!paperFile) return [samples];
  return [
    samples,
    {
      content: await readJson(paperFile),
      imageFolder: path.dirname(paperFile),
    },
  ];
}
