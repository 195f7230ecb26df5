import { act, render, screen } from '@testing-library/react-native';
import { SyncStatus } from '../../src/components/SyncStatus';
import { AccountContext } from '../../src/hooks/useAccount';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import '../../src/i18n';
import { openSchool } from './school';

const WAITING = 'I risultati saranno salvati quando sarai online';

test('the banner tells a failing server from a phone that is offline', async () => {
  const { phone, clock } = await openSchool();
  const id = await phone.startExam();
  render(
    <RuntimeContext value={phone.runtime}>
      <AccountContext value={phone.account}>
        <SyncStatus />
      </AccountContext>
    </RuntimeContext>,
  );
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
