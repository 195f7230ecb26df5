import { recordsOf } from '../../dev/host/memoryBackend';
import { publishContent } from '../../server/staff/publish';
import { loadStoredContent } from '../../server/staff/publishing/storedContent';
import { CARDIOLOGY } from '../support/cardiology';
import { createTestDatabase } from '../support/testDatabase';

const question = (id: string, fields = {}) => ({
  id,
  subjectId: 'cardiologia',
  topicId: 'aritmie',
  stem: `Domanda ${id}`,
  options: [...'abcde'],
  correctIndex: 0,
  ...fields,
});

test('fields left out of a content file are filled as the staff tool fills them', async () => {
  const samples = {
    subjects: [CARDIOLOGY],
    questions: [question('known', { commentary: 'Resta', free: true })],
  };
  const paper = {
    questions: ['known', 'in-paper', 'in-bank'].map(id => question(id)),
    simulations: [
      {
        id: 'marzo',
        title: 'Marzo',
        questionIds: ['known', 'in-paper'],
        password: 'aorta',
      },
    ],
  };
  const { db, drop } = await createTestDatabase();
  try {
    for (const content of [samples, paper])
      await publishContent(db, content, { imageFolder: '.' });
    const stored = await loadStoredContent(db);

    expect(recordsOf(paper, [recordsOf(samples, [])])).toEqual({
      subjects: [],
      questions: paper.questions.map(
        ({ id }) => stored.questions.get(id).record,
      ),
      simulations: [
        { ...stored.simulations.get('marzo'), publishedAt: expect.any(String) },
      ],
    });
  } finally {
    await drop();
  }
});
