import type { Route } from '@playwright/test';
import { SHORT } from '../../flows/support/sitting';
import type { Guide } from '../guide';

const TABS = ['simulations', 'practice', 'progress', 'review'];

export async function empty({
  phone,
  control,
  openTab,
  see,
  tap,
  back,
}: Guide) {
  await phone.open();
  const visit = async (stop: string, opener: string, sign: string) => {
    await tap(opener);
    await see(stop, sign);
    await back();
  };
  await see('no-attempts', 'home.first.title');
  await visit(
    'no-mistakes',
    'home.shortcuts.mistakes',
    'practice.mistakes.emptyTitle',
  );
  await visit(
    'no-favorites',
    'home.shortcuts.favorites',
    'practice.favorites.emptyTitle',
  );
  await visit('nothing-to-search', 'home.search', 'search.nothingYet.title');
  await openTab('practice');
  await control('radio', 'practice.source.favorites').click();
  await see('nothing-to-practise', 'practice.shortage.favorites');
  await openTab('progress');
  await see('no-progress', 'progress.empty.title');
  await openTab('review');
  await see('nothing-to-review', 'review.empty.all.title');
  await visit(
    'all-clear',
    'review.needsAttention',
    'practice.attention.emptyTitle',
  );
  await openTab('profile');
  await visit('no-goals', 'goals.title', 'goals.empty.title');
}

export async function outage({ phone, control, openTab, see, tap }: Guide) {
  let fail!: () => void;
  const failing = new Promise<void>(resolve => (fail = resolve));
  await phone.context.route('**', async (route: Route) => {
    if (route.request().resourceType() !== 'xhr') return route.fallback();
    await failing;
    await route.fulfill({ status: 500 });
  });
  await phone.open();
  for (const tab of TABS) {
    await openTab(tab);
    await see(`${tab}-loading`, control('progressbar', 'common.loading'));
  }
  fail();
  for (const tab of TABS) {
    await openTab(tab);
    await see(`${tab}-failed`, 'common.error.title');
  }
  await phone.setAirplaneMode(true);
  await tap('common.search');
  await see('search-failed-offline', 'common.error.title');
}

export async function offline({
  phone,
  control,
  openTab,
  see,
  tap,
  back,
}: Guide) {
  await phone.open();
  await openTab('progress');
  await control('button', /^Neurologia/).waitFor();
  await phone.setAirplaneMode(true);
  for (const tab of TABS.toReversed()) {
    await openTab(tab);
    await see(`${tab}-offline`, 'sync.offline');
  }
  await tap('home.search');
  await see('search-offline', 'search.subject');
  await back();
  await tap(SHORT.title);
  await see('start-offline', 'start.notOnPhone');
}
