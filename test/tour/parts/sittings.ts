import { START_COUNTDOWN_SEC } from '../../../core/examFormat';
import { HOUR, MINUTE, SECOND } from '../../flows/support';
import { FULL, option, SHORT } from '../../flows/support/sitting';
import type { Guide } from '../guide';

const WITH_THREE_IMAGES = 40;

export async function exam({
  phone,
  t,
  control,
  see,
  seeSheet,
  tap,
  type,
  back,
}: Guide) {
  const page = await phone.open();
  await tap(FULL.title);
  await see('start', 'start.instructions');
  await type('start.password.label', 'un’altra');
  await tap('start.start');
  await see('start-refused', 'start.password.wrong');
  await phone.context.route(
    '**/images/**',
    route => route.fulfill({ status: 404 }),
    { times: 1 },
  );
  await type('start.password.label', FULL.password);
  await tap('start.start');
  await see('start-missing-image', 'start.goWithoutImages');
  await tap('common.retry');
  await see('start-ready', 'start.download.kept');
  await phone.moveClock(START_COUNTDOWN_SEC * SECOND);

  for (const [i, answer] of [1, 3, 0, null, 2, 4, 1, 0, 3].entries()) {
    if (answer !== null) await option(page, answer).click();
    if (i === 5) await control('checkbox', 'sitting.mark').click();
    await tap('sitting.next');
  }
  await phone.moveClock(12 * MINUTE);
  await tap('sitting.summary.title');
  const cell = (number: number) =>
    control('button', t('sitting.question', { number }));
  await see('summary', cell(140));
  await seeSheet('submit', 'sitting.simulation.submit');
  await cell(WITH_THREE_IMAGES).click();
  await option(page, 4).click();
  await control('checkbox', 'question.star').click();
  const image = t('question.image.open', { number: 1, total: 3 });
  await see('question', control('button', image));
  await seeSheet('image-viewer', image);
  await phone.setAirplaneMode(true);
  await option(page, 2).click();
  await see('question-offline', 'sync.delayed');
  await phone.setAirplaneMode(false);

  await seeSheet(
    'exam-leave',
    'sitting.simulation.leave',
    'sitting.simulation.leaveConfirm',
  );
  await see('home-resume', 'sitting.resume');
  await tap('home.shortcuts.favorites');
  await tap('question.sealedBadge');
  await see('sealed-question', 'question.sealed');
  await back();
  await back();
  await tap(SHORT.title);
  await see('start-while-running', 'start.running.title');
  await back();
  await tap('sitting.resume');
  await option(page, 0).waitFor();
  await phone.moveClock(4 * HOUR);
  await see('result-expired', 'result.expired.title');
}

export async function practice({
  phone,
  t,
  control,
  openTab,
  see,
  seeSheet,
  tap,
  type,
  back,
  answerSheet,
}: Guide) {
  const page = await phone.open();
  await openTab('practice');
  await tap('practice.scope.title');
  await control('checkbox', 'Chirurgia Generale').click();
  await control('checkbox', 'Diagnostica per Immagini').click();
  await tap(t('practice.scope.topicsOf', { name: 'Chirurgia Generale' }));
  await see('subjects', 'practice.scope.done');
  await answerSheet('practice.scope.done');
  await type('practice.count.label', '5');
  await control('radio', 'practice.feedback.immediate').click();
  const start = t('practice.startWith', { count: 5 });
  await see('builder', start);

  await tap(start);
  await option(page, 0).click();
  await see('feedback', 'question.commentary');
  await seeSheet(
    'practice-leave',
    'sitting.practice.leave',
    'sitting.practice.leaveConfirm',
  );
  await see('builder-resume', 'sitting.resume');
  await tap('sitting.resume');
  await tap('sitting.next');
  await tap('sitting.summary.title');
  await seeSheet(
    'practice-finish',
    'sitting.practice.submit',
    'sitting.practice.submitConfirm',
  );
  await see('practice-result', 'result.weakest.title');
  await back();
  await openTab('progress');
  await see('first-progress', 'progress.standing.unjudged');
}
