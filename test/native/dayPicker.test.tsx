import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../src/i18n';
import type { DayPickerProps } from '../../src/services/deviceServices';
import { nativeServices } from '../../src/services/native/nativeServices';
import { phone } from './fakes/phone';

const { DayPicker } = nativeServices;
const july = (day: number) => new Date(2026, 6, day);

const calendar = () => screen.UNSAFE_getByProps({ displayIOS: 'inline' });
const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

const picker =
  Platform.OS === 'ios'
    ? {
        options: () => calendar().props,
        pick(day: Date) {
          const nativeEvent = { timestamp: day.getTime() };
          fireEvent(calendar(), 'change', { nativeEvent });
          press('Conferma');
        },
        cancel: () => press('Annulla'),
      }
    : { ...phone.dateDialog, options: () => phone.dateDialog.openings[0] };

async function open(overrides: Partial<DayPickerProps> = {}) {
  const props: DayPickerProps = {
    value: july(10),
    minimumDate: july(5),
    maximumDate: july(21),
    language: 'it',
    onPick: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<DayPicker {...props} />);
  await settle();
  return props;
}

beforeEach(() => jest.useFakeTimers());

test('it offers the allowed days and reports the chosen one once', async () => {
  const { onPick, onDismiss } = await open();
  expect(picker.options()).toMatchObject({
    minimumDate: july(5).getTime(),
    maximumDate: july(21).getTime(),
  });

  picker.pick(july(12));
  await settle();
  expect(jest.mocked(onPick).mock.calls).toEqual([[july(12)]]);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('cancelling picks nothing', async () => {
  const { onPick, onDismiss } = await open();
  picker.cancel();
  await settle();
  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test('a redraw does not open it again, and the newest callback is the one called', async () => {
  const props = await open();
  const openings = phone.dateDialog.openings.length;
  const onPick = jest.fn();
  screen.rerender(<DayPicker {...props} value={july(11)} onPick={onPick} />);

  picker.pick(july(12));
  await settle();
  expect(phone.dateDialog.openings).toHaveLength(openings);
  expect(onPick).toHaveBeenCalledWith(july(12));
  expect(props.onPick).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test.each([
    [10, 10],
    [1, 5],
    [30, 21],
  ])('opened on the %ith, Confirm gives the day shown', async (day, shown) => {
    const { onPick } = await open({ value: july(day) });
    press('Conferma');
    await settle();
    expect(onPick).toHaveBeenCalledWith(july(shown));
  });
}
