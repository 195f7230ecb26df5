import { phone } from './fakes/phone';

const connectHttpApi = jest.fn();

function launch() {
  jest.resetModules();
  jest.doMock('../../src/services/api/httpApi', () => ({ connectHttpApi }));
  require('../../src/services/native/nativeServices');
}

test('the server is the one compiled in as API_URL', () => {
  phone.settings.API_URL = 'https://school.test';
  launch();
  expect(connectHttpApi).toHaveBeenCalledWith('https://school.test');
});

test('a build without API_URL says what to do', () => {
  delete phone.settings.API_URL;
  expect(launch).toThrow('Put it in .env');
});
