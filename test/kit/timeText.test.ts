import { uses24HourClock } from 'react-native-localize';
import { i18n } from '../../src/i18n';
import {
  dateText,
  dateTimeText,
  dayMonthText,
  timeText,
} from '../../src/utils/dateText';
import {
  clockText,
  durationText,
  spokenDurationText,
} from '../../src/utils/durationText';

jest.mock('react-native-localize', () => ({
  uses24HourClock: jest.fn(() => true),
}));

afterEach(() => i18n.changeLanguage('it'));

test('dates follow the language', async () => {
  const night = new Date(2027, 0, 12, 0, 5);
  expect(dateTimeText(night.toISOString())).toBe('12 gen 2027, 00:05');
  expect(dayMonthText(new Date(2026, 9, 27))).toBe('27 ott');
  await i18n.changeLanguage('en');
  expect(dateText(night.getTime())).toBe('12 Jan 2027');
});

test('times follow the phone’s 12 or 24 hours', () => {
  const evening = new Date(2027, 0, 12, 21, 5);
  expect(timeText(evening)).toBe('21:05');
  uses24HourClock.mockReturnValueOnce(false);
  expect(timeText(evening)).toMatch(/^9:05\sPM$/);
});

test.each([
  [-3, '0:00', '0 s', '0 secondi'],
  [59.9, '0:59', '59 s', '59 secondi'],
  [60, '1:00', '1 min', '1 minuto'],
  [3600, '1:00:00', '1 h', '1 ora'],
  [9667, '2:41:07', '2 h 41 min', '2 ore e 41 minuti'],
])('%d seconds read %s, %s and %s', (seconds, ...texts) => {
  expect([
    clockText(seconds),
    durationText(seconds),
    spokenDurationText(seconds),
  ]).toEqual(texts);
});
