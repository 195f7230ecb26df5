import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SPECIALIZATIONS } from '../../../core/specializations';
import type { GoalForm } from '../../hooks/useGoalForm';
import { ChoiceSheet } from '../ChoiceSheet';
import { PickerField } from '../PickerField';

export function SpecializationField({
  form: { control },
}: {
  form: GoalForm;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'goals' });
  const { field, fieldState } = useController({
    control,
    name: 'specialization',
  });
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PickerField
        label={t('specialization.label')}
        placeholder={t('specialization.placeholder')}
        value={field.value}
        error={fieldState.error && t('specialization.error')}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      <ChoiceSheet
        searchable
        visible={choosing}
        title={t('specialization.label')}
        options={SPECIALIZATIONS.map(({ name, everydayNames, area }) => ({
          value: name,
          label: name,
          detail: [...everydayNames, t(`area.${area}`)].join(' · '),
        }))}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
