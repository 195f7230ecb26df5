import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, Ref, RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_GOAL_TEXT_LENGTH } from '../../../core/records/goal';
import { suggestedCities } from '../../../core/universityCities';
import type { GoalForm } from '../../hooks/useGoalForm';
import { space } from '../../theme';
import { Chip } from '../Chip';
import { FormTextField } from '../FormTextField';
import { WrapRow } from '../WrapRow';

interface PlaceFieldProps {
  form: GoalForm;
  name: 'city' | 'location';
  ref?: Ref<TextInput>;
  /** The field that takes the caret after this one. */
  next: RefObject<TextInput | null>;
}

/** Free text, with the university cities that match it a tap away. */
export function PlaceField({
  form: { control, setValue },
  name,
  ref,
  next,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'goals' });
  const cities = suggestedCities(useWatch({ control, name }));

  function choose(city: string): void {
    setValue(name, city, { shouldDirty: true, shouldValidate: true });
    next.current?.focus();
  }

  return (
    <View style={styles.field}>
      <FormTextField
        ref={ref}
        control={control}
        name={name}
        label={t(`${name}.label`)}
        placeholder={t(`${name}.placeholder`)}
        errorText={t('placeError', { max: MAX_GOAL_TEXT_LENGTH })}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => next.current?.focus()}
      />
      {cities.length > 0 && (
        <WrapRow>
          {cities.map(city => (
            <Chip
              key={city}
              tone="soft"
              icon={MapPin}
              label={city}
              onPress={() => choose(city)}
            />
          ))}
        </WrapRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
