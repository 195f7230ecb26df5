import { useState, type ReactElement } from 'react';
import { DropdownChip } from '../Chip';
import { ChoiceSheet, type Choice } from '../ChoiceSheet';

interface ChoiceChipProps<Value> {
  title: string;
  /** The one whose value is null lifts the filter. */
  options: readonly Choice<Value | null>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  searchable?: boolean;
}

/** A filter's chip, with the sheet that it opens. */
export function ChoiceChip<Value>(props: ChoiceChipProps<Value>): ReactElement {
  const { title, options, value } = props;
  const [choosing, setChoosing] = useState(false);
  const chosen =
    value === null ? undefined : options.find(option => option.value === value);
  return (
    <>
      <DropdownChip
        label={chosen?.label ?? title}
        aria-label={chosen && `${title}: ${chosen.label}`}
        selected={value !== null}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        {...props}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
