import { waitFor } from '@testing-library/react-native';
import { portableServices } from '../../src/services/portableServices';
import { phone } from './fakes/phone';

test('the network is reported now and at each change, without probing anyone', async () => {
  const probe = jest.fn();
  globalThis.fetch = probe;
  const listener = jest.fn();
  const stop = portableServices.watchNetwork(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));

  phone.network.setConnected(false);
  stop();
  phone.network.setConnected(true);
  expect(listener).toHaveBeenLastCalledWith(false);
  expect(probe).not.toHaveBeenCalled();
});

test('each storage keeps its own values over a restart', async () => {
  await portableServices.openStorage('anna').setMany({ answer: 'C' });

  jest.resetModules();
  const { openStorage } =
    require('../../src/services/portableServices').portableServices;
  expect(await openStorage('anna').getMany(['answer', 'other'])).toEqual({
    answer: 'C',
    other: null,
  });
  expect(await openStorage('bruno').getAllKeys()).toEqual([]);
});
