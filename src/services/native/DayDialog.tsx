import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPickerProps } from '../deviceServices';

/** Android's date dialog. It opens once, as opening it again would undo the day being chosen. */
export function DayDialog(props: DayPickerProps): null {
  const { t } = useTranslation();
  const pick = useEffectEvent((day: Date) => props.onPick(day));
  const dismiss = useEffectEvent(() => props.onDismiss());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      positiveButton: { label: t('common.dayPicker.confirm') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, day) => pick(day),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
