import { readFileSync } from 'node:fs';
import { sampleContent, type SampleContent } from '../../dev/content';
import { expect, test } from './support';
import {
  answerInTurn,
  button,
  simulationRow,
  startExam,
  submitExam,
} from './support/sitting';

const { CORSIA_PAPER, CORSIA_PAPER_PASSWORD } = process.env;

test.use({ account: 'enrolled' });

test('a full paper with 100 right, 20 wrong and 20 blank scores 95.00', async ({
  school,
  phone,
  api,
}) => {
  test.slow();
  let content: SampleContent = sampleContent;
  let paper = content.simulations.find(({ id }) => id === 'completa-1')!;
  if (CORSIA_PAPER) {
    await school.publishFile(CORSIA_PAPER);
    content = JSON.parse(readFileSync(CORSIA_PAPER, 'utf8'));
    const [first] = content.simulations;
    paper = { ...first, password: CORSIA_PAPER_PASSWORD ?? first.password };
  }
  const answers = paper.questionIds.map((id, position) => {
    const key = content.questions.find(each => each.id === id)!.correctIndex;
    return position < 100 ? key : position < 120 ? (key + 1) % 5 : null;
  });

  const page = await phone.open();
  await startExam(phone, paper);
  await answerInTurn(page, answers);
  await expect(
    page.getByRole('progressbar', { name: '120 risposte su 140' }),
  ).toBeVisible();
  await submitExam(page);

  await expect(page.getByLabel('Punteggio 95.00 su 140')).toBeVisible();
  await expect
    .poll(() => api.listAttemptChanges(0, 50))
    .toMatchObject([{ state: 'submitted', score: 95, answers }]);
  await button(page, 'Indietro').click();
  await expect(simulationRow(page, paper.title)).toContainText('95.00');
});
