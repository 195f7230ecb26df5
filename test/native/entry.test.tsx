import type * as TestingLibrary from '@testing-library/react-native';
import { Platform } from 'react-native';
import { START_COUNTDOWN_SEC } from '../../core/examFormat';
import { hashPaperPassword } from '../../core/paperPassword';
import { ACCOUNT_PASSWORD, PAPER_PASSWORD } from '../device/phone';
import { CANDIDATE, question } from '../device/school';
import { MemoryBackend } from '../memoryApi';
import { CARDIOLOGY } from '../support/cardiology';
import { MINUTE } from '../support/time';
import { phone } from './fakes/phone';

const IMAGE = 'https://corsia.test/images/ecg';
/** React Native's, because react-native-modal still calls it. */
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const questions = [0, 1, 2, 3].map(number =>
  question(number, {
    stem: `Quesito ${number + 1}`,
    commentary: `Commento ${number + 1}`,
    images: number === 1 ? [IMAGE] : [],
  }),
);
const backend = new MemoryBackend({
  clock: { now: () => Date.now(), schedule: () => () => {} },
  content: {
    subjects: [CARDIOLOGY],
    questions,
    simulations: [
      {
        id: 'breve',
        title: 'Prova breve',
        questionIds: questions.map(({ id }) => id),
        durationMin: 30,
        passwordHash: hashPaperPassword('breve', PAPER_PASSWORD),
        instructions: '',
        free: true,
        publishedAt: '2026-01-01T00:00:00.000Z',
      },
    ],
  },
});

// On a fresh clone, the first launch also compiles the whole app.
jest.setTimeout(180_000);

let app: typeof TestingLibrary;

/** A new process over what the phone has stored. The old one is never unmounted, and its timers never fire. */
function launch(now: number) {
  jest.resetModules();
  jest.doMock('../../src/services/api/httpApi', () => ({
    connectHttpApi: () => backend.connect,
  }));
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[, provideRoot]] = register.mock.calls.filter(
    ([name]) => name === 'Corsia',
  );
  app = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/matchers'));
  jest.useFakeTimers({ now });
  app.render(require('react').createElement(provideRoot()));
}

/** A browser draws these, and a phone refuses them. */
function stringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(stringsOutsideText);
}

/** Lets a sheet slide and the timer tick. */
async function settle() {
  await app.act(() => jest.advanceTimersByTimeAsync(1000));
  expect(stringsOutsideText(app.screen.UNSAFE_root)).toEqual([]);
}

const find = (role: string, name: string | RegExp) =>
  app.screen.findByRole(role, { name });

async function press(role: string, name: string | RegExp) {
  app.fireEvent.press(await find(role, name));
  await settle();
}

async function fill(label: string, text: string) {
  app.fireEvent.changeText(await app.screen.findByLabelText(label), text);
}

const openTab = (name: string) =>
  press(Platform.OS === 'ios' ? 'button' : 'tab', name);

/** Android's Back button, or the iOS swipe on a screen that holds itself open. */
async function goBack() {
  const { DeviceEventEmitter } = require('react-native');
  await app.act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : app.screen.UNSAFE_root.findAll(node => node.props.preventNativeDismiss)
          .at(-1)
          .props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
  await settle();
}

function setOnline(online: boolean) {
  backend.network.offline = !online;
  return app.act(async () => phone.network.setConnected(online));
}

/** Jest lays nothing out, and the charts wait for their width. */
function layOut() {
  app.screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  ).forEach(view =>
    app.fireEvent(view, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 60 } },
    }),
  );
}

const shownImages = () =>
  app.screen
    .UNSAFE_getAllByType(require('expo-image').Image)
    .map(image => image.props.source);

test('the phone entry sits an exam across a restart, and shows how it went', async () => {
  const consoles = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  consoles.forEach(spy => spy.mockImplementation());
  phone.downloads.replies.set(IMAGE, { chunks: [2048] });
  await backend
    .connect({ tokens: null, onReachability() {} })
    .register({ email: CANDIDATE, password: ACCOUNT_PASSWORD });

  launch(Date.parse('2027-01-12T08:00:00Z'));
  await fill('E-mail', CANDIDATE);
  await fill('Password', ACCOUNT_PASSWORD);
  await press('button', 'Accedi');
  await press('button', /^Prova breve/);
  await fill('Password della prova', PAPER_PASSWORD);
  await press('button', 'Inizia');
  jest.setSystemTime(Date.now() + START_COUNTDOWN_SEC * 1000);
  await settle();

  await press('radio', /^A\./);
  await setOnline(false);
  await press('button', 'Successiva');
  await press('radio', /^C\./);
  phone.downloads.replies.clear();

  launch(Date.now() + 10 * MINUTE);
  expect(await find('radio', /^C\./)).toBeChecked();
  expect(await find('timer', /19 minuti/)).toBeOnTheScreen();
  await press('button', /^Ingrandisci l’immagine/);
  const [file] = phone.disk.files.keys();
  await app.waitFor(() =>
    expect(shownImages()).toEqual([`file://${file}`, `file://${file}`]),
  );
  await press('button', 'Ingrandisci');
  expect(app.screen.getByText('200%')).toBeOnTheScreen();
  await press('button', 'Chiudi');

  await press('button', 'Successiva');
  await press('radio', /^A\./);
  await press('button', 'Riepilogo');
  expect(app.screen.queryAllByRole('radio')).toEqual([]);
  await goBack();
  expect(await find('radio', /^A\./)).toBeChecked();
  expect(app.screen.queryByText(/Il tempo continua/)).toBeNull();
  await press('button', 'Riepilogo');
  await press('button', 'Consegna');
  await press('button', 'Consegna la prova');
  expect(await find('group', 'Punteggio 1.75 su 4')).toBeOnTheScreen();
  await setOnline(true);
  await settle();
  expect(backend.network.writeQueue.at(-1)).toMatchObject({
    args: [{ state: 'submitted', answers: [0, 2, 0, null] }],
    outcome: 'done',
  });

  await press('button', 'Indietro');
  await openTab('Progressi');
  await find('heading', 'Accuratezza per materia');
  layOut();
  const { BarChart, LineChart } = require('react-native-gifted-charts');
  expect(app.screen.UNSAFE_getByType(LineChart).props.data).toHaveLength(1);
  expect(app.screen.UNSAFE_getByType(BarChart).props.data).toMatchObject([
    { value: 50 },
  ]);

  await openTab('Revisione');
  await press('button', /^Rivedi le domande/);
  expect(await app.screen.findByText('Commento 1')).toBeOnTheScreen();

  const complaints = consoles.flatMap(spy => spy.mock.calls);
  expect(complaints.filter(([text]) => !LIBRARY_WARNING.test(text))).toEqual(
    [],
  );
});
