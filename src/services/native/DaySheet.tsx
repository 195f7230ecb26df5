import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { usePalette } from '../../theme';
import type { DayPickerProps } from '../deviceServices';

/** The calendar moves a day that is out of range to the nearest limit, and does not report it. */
function firstShown({ value, minimumDate, maximumDate }: DayPickerProps): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

/**
 * iOS's calendar, in a sheet. It needs a Confirm button: it reports each turn
 * of its month wheel as a change, and no tap on the day already selected.
 */
export function DaySheet(props: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [day, setDay] = useState<Date>(firstShown(props));
  const [state, setState] = useState<'open' | 'picked' | 'dismissed'>('open');
  return (
    <ConfirmSheet
      visible={state === 'open'}
      title={t('common.dayPicker.title')}
      confirmLabel={t('common.dayPicker.confirm')}
      onConfirm={() => setState('picked')}
      onClose={() => setState('dismissed')}
      onClosed={() =>
        state === 'picked' ? props.onPick(day) : props.onDismiss()
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={day}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        locale={props.language}
        themeVariant={palette.scheme}
        accentColor={palette.accentText}
        onValueChange={(_event, chosen) => setDay(chosen)}
        style={styles.calendar}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
