import { FULL } from '../../flows/support/sitting';
import type { Guide } from '../guide';

export async function progress({
  phone,
  t,
  control,
  openTab,
  see,
  seeFrom,
  seeSheet,
  tap,
  back,
}: Guide) {
  await phone.open();
  await openTab('progress');
  await see('progress', 'progress.next.title');
  await seeSheet('method', 'progress.method.title');
  await seeSheet('kinds', 'progress.filter.kind');
  await seeFrom('standings', 'progress.standing.weak');
  await seeFrom('charts', 'progress.score.title');
  await seeSheet(
    'chart-list',
    t('progress.chart.list', { title: t('progress.score.title') }),
  );
  await tap(/^Neurologia/);
  await see('subject', 'progress.subject.topics');
  await back();

  await openTab('review');
  await see('attempts', 'review.openQuestions');
  await seeSheet('attempt-delete', 'review.delete.open');
  await tap(FULL.title);
  await see('result', 'result.subjects.title');
  await seeFrom('result-technique', 'result.technique.title');
  await tap('result.review');
  await control('checkbox', 'review.missedOnly').click();
  await see('attempt-review', 'question.commentary');
  await seeSheet('review-subjects', 'review.subject');
}

export async function questions({
  phone,
  t,
  control,
  openTab,
  see,
  seeFrom,
  seeSheet,
  tap,
  type,
  back,
}: Guide) {
  await phone.open();
  const aQuestion = control('button', / · .+\?/);
  await tap('home.shortcuts.mistakes');
  await see('mistakes', t('review.practise_other', { count: '' }));
  await back();
  await tap('home.shortcuts.favorites');
  await see('favorites', aQuestion);
  await back();
  await openTab('review');
  await tap('review.needsAttention');
  await see('needs-attention', aQuestion);
  await aQuestion.click();
  await see('detail', 'question.commentary');
  await seeFrom('detail-history', 'search.detail.history');
  await back();
  await back();

  await tap('common.search');
  await type('search.field', 'dolore');
  await see('search', control('button', / · .+dolore/));
  await seeSheet('search-days', 'search.days.title');
  await seeSheet('search-save', 'search.saved.save');
  await seeSheet('saved-searches', 'search.saved.title');
  await type('search.field', 'ornitorinco');
  await see('search-no-match', 'search.noMatch.title');
}
