import path from 'node:path';
import { json } from 'node:stream/consumers';
import {
  authoredQuestionSchema,
  authoredSimulationSchema,
  subjectSchema,
} from '../../core/records/content';
import { sha256Hex } from '../../core/sha256Hex';
import { codeMail } from '../../server/mail/codeMail';
import { Findings } from '../../server/staff/findings';
import { checkRecords } from '../../server/staff/publishing/checkRecords';
import { withDefaults } from '../../server/staff/publishing/jsonDefaults';
import { jsonDraft } from '../../server/staff/publishing/jsonDraft';
import {
  PHONE_IMAGE_TYPE,
  phoneImage,
} from '../../server/staff/publishing/phoneImage';
import type { Content } from '../../test/memoryApi';
import type { SentMail } from '../../test/memoryApi/state';
import { contentSources, type ContentSource } from '../samples/sources';
import { CONTENT_PATH, MAIL_PATH } from '../web/memoryPaths';
import { printMail, type Backend } from './backend';
import { pathOf, serveFiles, type Middleware, type PageFiles } from './page';
import type { DevSettings } from './settings';

/** The records that the staff tool would publish on top of `earlier`. */
export function recordsOf(
  content: unknown,
  earlier: Required<Content>[],
): Required<Content> {
  const draft = withDefaults(jsonDraft(content), {
    questions: new Map(
      earlier
        .flatMap(part => part.questions)
        .map(record => [record.id, { record }]),
    ),
    simulations: new Map(
      earlier
        .flatMap(part => part.simulations)
        .map(record => [record.id, record]),
    ),
  });
  const findings = new Findings();
  const subjects = checkRecords(draft.subjects, subjectSchema, findings);
  const questions = checkRecords(
    draft.questions,
    authoredQuestionSchema,
    findings,
  );
  const simulations = checkRecords(
    draft.simulations,
    authoredSimulationSchema,
    findings,
  );
  findings.stopOnProblems();
  return {
    subjects: subjects.flatMap(({ record }) => record ?? []),
    questions: questions.flatMap(({ record }) => record ?? []),
    simulations: simulations.flatMap(({ record }) => record ?? []),
  };
}

/** The content as one JSON file, and each image that it names by a path. */
async function contentFiles(
  sources: ContentSource[],
  origin: string,
): Promise<PageFiles> {
  const files: PageFiles = new Map();
  const parts: Required<Content>[] = [];

  async function urlOf(image: string, folder: string): Promise<string> {
    if (URL.canParse(image)) return image;
    const file = path.resolve(folder, image);
    const served = `/memory/images/${sha256Hex(file)}`;
    files.set(served, {
      contentType: PHONE_IMAGE_TYPE,
      body: await phoneImage(file),
    });
    return origin + served;
  }

  for (const source of sources) {
    const records = recordsOf(source.content, parts);
    for (const question of records.questions) {
      question.images = await Promise.all(
        question.images.map(image => urlOf(image, source.imageFolder)),
      );
    }
    parts.push(records);
  }
  const content: Content = {
    subjects: parts.flatMap(part => part.subjects),
    questions: parts.flatMap(part => part.questions),
    simulations: parts.flatMap(part => part.simulations),
  };
  return files.set(CONTENT_PATH, {
    contentType: 'application/json',
    body: JSON.stringify(content),
  });
}

const takeMail: Middleware = (request, response, next) => {
  if (pathOf(request) !== MAIL_PATH) return next();
  json(request)
    .then(body => {
      const { to, language, purpose, code } = body as SentMail;
      return printMail(codeMail({ email: to, language }, purpose, code));
    })
    .then(
      () => response.writeHead(204).end(),
      () => response.writeHead(400).end(),
    );
};

/** The in-memory `Api` runs in the browser. This side gives it its content and prints its mail. */
export async function startMemoryBackend(
  { CORSIA_PAPER }: DevSettings,
  origin: string,
): Promise<Backend> {
  const files = await contentFiles(await contentSources(CORSIA_PAPER), origin);
  return {
    middleware: [serveFiles(files), takeMail],
    apiAddress: 'in memory, inside the browser',
    databaseAddress: "none: the data is in the browser's storage",
    hasSamples: true,
    stop: async () => {},
  };
}
