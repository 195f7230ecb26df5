import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sampleContent } from '../../dev/content';

const { subjects, questions, simulations } = sampleContent;
const contentRoot = join(__dirname, '../../dev/content');

function byId<T extends { id: string }>(records: T[], id: string): T {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new Error(`No sample record has the id ${id}`);
  }
  return record;
}

function paperOf(simulationId: string): typeof questions {
  return byId(simulations, simulationId).questionIds.map(id =>
    byId(questions, id),
  );
}

const idsOf = (records: { id: string }[]): string[] =>
  records.map(record => record.id);
const repeated = (values: string[]): string[] =>
  values.filter((value, index) => values.indexOf(value) !== index);

describe('sample questions', () => {
  it('cover 14 subjects, each large enough to count as a strength or a weakness', () => {
    expect(questions.length).toBeGreaterThanOrEqual(210);
    expect(subjects).toHaveLength(14);
    for (const subject of subjects) {
      const own = questions.filter(
        question => question.subjectId === subject.id,
      );
      expect(own.length).toBeGreaterThanOrEqual(11);
      expect(new Set(own.map(question => question.topicId))).toEqual(
        new Set(idsOf(subject.topics)),
      );
    }
  });

  it('repeat no id and no stem', () => {
    expect(
      repeated(idsOf([...subjects, ...questions, ...simulations])),
    ).toEqual([]);
    expect(repeated(questions.map(question => question.stem))).toEqual([]);
  });

  it('have five distinct options, a key among them and a commentary', () => {
    const malformed = questions.filter(
      ({ options, correctIndex, commentary }) =>
        options.length !== 5 ||
        repeated(options).length > 0 ||
        !options[correctIndex] ||
        !commentary,
    );
    expect(idsOf(malformed)).toEqual([]);
  });

  it.each([0, 1, 2, 3, 4])(
    'have about a fifth of their keys at position %i',
    position => {
      const keyed = questions.filter(
        question => question.correctIndex === position,
      );
      expect(keyed.length / questions.length).toBeCloseTo(0.2, 1);
    },
  );

  it('use exactly the image files on disk, each under 60 KB', () => {
    const used = new Set(questions.flatMap(question => question.images));
    const onDisk = readdirSync(join(contentRoot, 'images')).map(
      name => `images/${name}`,
    );
    expect(used).toEqual(new Set(onDisk));
    expect(
      onDisk.filter(path => statSync(join(contentRoot, path)).size >= 60_000),
    ).toEqual([]);
  });
});

describe('sample simulations', () => {
  it.each([
    {
      id: 'completa-1',
      count: 140,
      durationMin: 210,
      free: true,
      password: 'corsia',
    },
    {
      id: 'breve-1',
      count: 20,
      durationMin: 30,
      free: true,
      password: 'breve',
    },
    { id: 'lampo-1', count: 5, durationMin: 1, free: true, password: 'lampo' },
    {
      id: 'iscritti-1',
      count: 60,
      durationMin: 90,
      free: false,
      password: 'reparto',
    },
  ])(
    '$id has $count questions and states its password only if free',
    ({ count, ...expected }) => {
      const simulation = byId(simulations, expected.id);
      expect(simulation).toMatchObject(expected);
      expect(paperOf(simulation.id)).toHaveLength(count);
      expect(repeated(simulation.questionIds)).toEqual([]);
      expect(simulation.instructions.includes(`«${expected.password}»`)).toBe(
        expected.free,
      );
    },
  );

  it('hold only free questions when they are free', () => {
    const offered = idsOf(
      simulations.filter(simulation => simulation.free),
    ).flatMap(paperOf);
    expect(idsOf(offered.filter(question => !question.free))).toEqual([]);
  });

  it('put every reserved question in iscritti-1', () => {
    const reserved = questions.filter(question => !question.free);
    expect(idsOf(paperOf('iscritti-1'))).toEqual(
      expect.arrayContaining(idsOf(reserved)),
    );
    expect(reserved.filter(question => !question.published)).toHaveLength(10);
  });

  it('open breve-1 with three of its six images', () => {
    const paper = paperOf('breve-1');
    expect(paper[0]?.images).toHaveLength(3);
    expect(paper.flatMap(question => question.images)).toHaveLength(6);
  });

  it('keep the questions of lampo-1 without images, out of the bank and out of other papers', () => {
    const reused = repeated(
      simulations.flatMap(simulation => simulation.questionIds),
    );
    for (const question of paperOf('lampo-1')) {
      expect(question).toMatchObject({ images: [], published: false });
      expect(reused).not.toContain(question.id);
    }
  });
});
