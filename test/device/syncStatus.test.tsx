import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SyncStatus } from '../../src/components/SyncStatus';
import { AccountContext } from '../../src/hooks/useAccount';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import '../../src/i18n';
import { openSchool } from './school';

const WAITING = 'I risultati saranno salvati quando sarai online';

async function showBanner() {
  const { phone, clock } = await openSchool();
  render(
    <RuntimeContext value={phone.runtime}>
      <AccountContext value={phone.account}>
        <SyncStatus />
      </AccountContext>
    </RuntimeContext>,
  );
  return { phone, clock };
}

test('the banner tells a failing server from a phone that is offline', async () => {
  const { phone, clock } = await showBanner();
  const id = await phone.startExam();
  async function bannerAfter(event: () => unknown) {
    await act(async () => {
      await event();
      await clock.advance(0);
    });
    return screen.queryByText(/./)?.props.children;
  }

  phone.network.inject({ refuse: 'unavailable' });
  expect(await bannerAfter(() => phone.answer(id, [0]))).toBe(
    `Server non disponibile · ${WAITING}`,
  );
  expect(await bannerAfter(() => phone.setOffline(true))).toBe(
    `Sei offline · ${WAITING}`,
  );
  expect(
    await bannerAfter(() =>
      phone.runtime.presence.reportReachability('gateway'),
    ),
  ).toBe(`Server non disponibile · ${WAITING}`);
  phone.network.heal();
  expect(await bannerAfter(() => phone.setOffline(false))).toBeUndefined();
});

test('a deletion that was called off is told until the user closes it', async () => {
  const { phone } = await showBanner();
  act(() => phone.account.attempts.spared.setState(true));
  expect(screen.getByText(/^Prova non eliminata/)).toBeTruthy();
  fireEvent.press(screen.getByText('Chiudi'));
  expect(screen.queryByText(/./)).toBeNull();
});
