import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { Language } from '../../core/records/account';
import type { DayPickerProps } from '../../src/services/deviceServices';

const LABELS: Record<Language, { day: string; cancel: string }> = {
  it: { day: 'Giorno', cancel: 'Annulla' },
  en: { day: 'Day', cancel: 'Cancel' },
};

/** The local day as a date input wants it, which is how Sweden writes it. */
function inputValueOf(day: Date): string {
  return day.toLocaleDateString('sv-SE');
}

export function DayPicker({
  value,
  minimumDate,
  maximumDate,
  language,
  onPick,
  onDismiss,
}: DayPickerProps): ReactElement {
  const [day, setDay] = useState<string>(inputValueOf(value));
  const labels = LABELS[language];

  return (
    <Modal transparent aria-label={labels.day} onRequestClose={onDismiss}>
      <form
        className="day-picker"
        onSubmit={event => {
          event.preventDefault();
          onPick(new Date(`${day}T12:00`));
        }}
      >
        <label>
          {labels.day}
          <input
            type="date"
            required
            value={day}
            min={minimumDate && inputValueOf(minimumDate)}
            max={maximumDate ? inputValueOf(maximumDate) : '9999-12-31'}
            onChange={event => setDay(event.target.value)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          {labels.cancel}
        </button>
        <button type="submit">OK</button>
      </form>
    </Modal>
  );
}
