import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  dayOf,
  startOfDay,
  type Day,
  type DayRange,
} from '../../../core/search/days';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DropdownChip, ToggleChip } from '../Chip';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { WrapRow } from '../WrapRow';
import { dayRangeText, dayText } from './dayRangeText';

interface DayRangeChipProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function DayRangeChip({
  range,
  onChange,
}: DayRangeChipProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'search.days' });
  const { services, preferences } = useRuntime();
  const language = useStore(preferences.store, state => state.language);
  const [choosing, setChoosing] = useState(false);
  const [picking, setPicking] = useState<keyof DayRange | null>(null);
  const label = dayRangeText(range);
  const close = (): void => setChoosing(false);

  const today = useToday();
  const daysAgo = (days: number): Day => dayOf(startOfDay(today, -days));
  const shortcuts: [string, DayRange][] = [
    [t('today'), { from: today, to: today }],
    [t('yesterday'), { from: daysAgo(1), to: daysAgo(1) }],
    [t('week'), { from: daysAgo(6), to: null }],
    [t('month'), { from: daysAgo(29), to: null }],
    [t('any'), { from: null, to: null }],
  ];

  function pick(end: keyof DayRange, day: Day): void {
    const picked: DayRange = { ...range, [end]: day };
    const { from, to } = picked;
    setPicking(null);
    // An end that passes the other takes it along.
    onChange(from && to && from > to ? { from: day, to: day } : picked);
  }

  return (
    <>
      <DropdownChip
        label={label ?? t('title')}
        aria-label={label && `${t('title')}: ${label}`}
        selected={label !== undefined}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={t('title')}
        onClose={close}
        footer={<Button label={t('done')} onPress={close} />}
      >
        <AppText variant="small" tone="quiet">
          {t('hint')}
        </AppText>
        <WrapRow>
          {shortcuts.map(([name, { from, to }]) => (
            <ToggleChip
              key={name}
              label={name}
              selected={from === range.from && to === range.to}
              onPress={() => onChange({ from, to })}
            />
          ))}
        </WrapRow>
        <PickerField
          label={t('from')}
          value={dayText(range.from)}
          placeholder={t('noStart')}
          onPress={() => setPicking('from')}
        />
        <PickerField
          label={t('to')}
          value={dayText(range.to)}
          placeholder={t('noEnd')}
          onPress={() => setPicking('to')}
        />
        {/* Inside the sheet, because iOS presents a second modal only from the first. */}
        {picking && (
          <services.DayPicker
            value={startOfDay(range[picking] ?? today)}
            maximumDate={new Date(startOfDay(today, 1).getTime() - 1)}
            language={language}
            onPick={day => pick(picking, dayOf(day))}
            onDismiss={() => setPicking(null)}
          />
        )}
      </Sheet>
    </>
  );
}
