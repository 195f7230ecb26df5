import { hashPaperPassword } from '../../core/paperPassword';
import { MemoryBackend } from '../memoryApi';
import { CARDIOLOGY } from '../support/cardiology';
import { ManualClock } from './manualClock';
import { PAPER_PASSWORD, Phone } from './phone';

export const CANDIDATE = 'candidate@school.example';

/** A free bank question whose key is option A. */
export const question = (number: number, changes = {}) => ({
  id: `q${number}`,
  subjectId: 'cardiologia',
  topicId: 'aritmie',
  stem: `Domanda ${number}`,
  options: ['a', 'b', 'c', 'd', 'e'],
  correctIndex: 0,
  commentary: '',
  images: number < 6 ? [`https://school.example/images/${number}`] : [],
  free: true,
  published: true,
  ...changes,
});

/** A backend with two papers, `first` and `second`, and one candidate signed in on a phone. */
export async function openSchool({
  paperSize = 12,
  bankSize = paperSize * 2,
} = {}) {
  const clock = new ManualClock();
  const questions = Array.from({ length: bankSize }, (_, number) =>
    question(number),
  );
  const backend = new MemoryBackend({
    clock,
    content: {
      subjects: [CARDIOLOGY],
      questions,
      simulations: ['first', 'second'].map((id, i) => ({
        id,
        title: id,
        questionIds: questions
          .slice(i * paperSize, (i + 1) * paperSize)
          .map(each => each.id),
        durationMin: 210,
        passwordHash: hashPaperPassword(id, PAPER_PASSWORD),
        instructions: '',
        free: true,
        publishedAt: '2026-01-01T00:00:00.000Z',
      })),
    },
  });

  async function newPhone(how: 'login' | 'register' = 'login') {
    const phone = new Phone(backend, clock);
    await phone.launch();
    await phone.signIn(CANDIDATE, how);
    await phone.refresh();
    return phone;
  }

  return {
    clock,
    backend,
    phone: await newPhone('register'),
    newPhone,
    storedAttempts: async () => (await newPhone()).attempts,
    publish: (...changed) =>
      backend.publish({ subjects: [], questions: changed, simulations: [] }),
  };
}
