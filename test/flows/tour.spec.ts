import { test } from '../tour/fixtures';
import { account, goals } from '../tour/parts/account';
import { exam, practice } from '../tour/parts/sittings';
import { empty, offline, outage } from '../tour/parts/states';
import { progress, questions } from '../tour/parts/study';

// Each stop must pass axe, keep to one language and fit the screen. `npm run screens` captures them too.

test('exam: from the countdown to the end of time', ({ guide }) => exam(guide));
test('account: Profile and the ways in', ({ guide }) => account(guide));
test('empty: before the first attempt', ({ guide }) => empty(guide));
test('outage: a slow server, then a failing one', ({ guide }) => outage(guide));

test.describe(() => {
  test.use({ account: 'enrolled' });
  test('practice: from the builder to a first result', ({ guide }) =>
    practice(guide));
});

test.describe(() => {
  test.use({ account: 'student' });
  test('progress: analysis, results and review', ({ guide }) =>
    progress(guide));
  test('questions: the lists and Search', ({ guide }) => questions(guide));
  test('goals: Home and the editor', ({ guide }) => goals(guide));
  test('offline: what the phone has kept', ({ guide }) => offline(guide));
});
