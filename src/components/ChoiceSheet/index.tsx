import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../ChoiceRow';
import { Sheet, type SheetControls } from '../Sheet';
import type { Choice } from './choice';
import { SearchableChoices } from './SearchableChoices';

export type { Choice };

interface ChoiceSheetProps<Value> extends SheetControls {
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  searchable?: boolean;
}

/** Picks one of a list, and closes. */
export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  searchable,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  const renderChoice = (choice: Choice<Value>, key?: number): ReactElement => (
    <RadioRow
      key={key}
      label={choice.label}
      detail={choice.detail}
      figure={choice.figure}
      checked={choice.value === value}
      onPress={() => {
        onChange(choice.value);
        sheet.onClose();
      }}
    />
  );
  return (
    <Sheet {...sheet} scroll={!searchable}>
      {searchable ? (
        <SearchableChoices options={options} renderChoice={renderChoice} />
      ) : (
        <View role="radiogroup">{options.map(renderChoice)}</View>
      )}
    </Sheet>
  );
}
