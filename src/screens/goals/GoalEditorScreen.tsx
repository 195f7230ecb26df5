import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GoalFields } from '../../components/Goals/GoalFields';
import { Page } from '../../components/Page';
import { TopBar } from '../../components/TopBar';
import { useGoals } from '../../hooks/queries/useGoals';
import { useGoalForm } from '../../hooks/useGoalForm';
import type { SignedInScreenProps } from '../../navigation/routes';
import { showNotice } from '../../store/notice';

export function GoalEditorScreen({
  navigation,
  route: {
    params: { goalId },
  },
}: SignedInScreenProps<'GoalEditor'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'goals' });
  const { goals, saveGoal, removeGoal } = useGoals();
  // If another phone deletes it meanwhile, what was typed is saved as a new goal.
  const goal = goals.find(({ id }) => id === goalId);
  const form = useGoalForm(goal);
  const finished = useRef(false);
  const [deleting, setDeleting] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction>();

  usePreventRemove(form.formState.isDirty, ({ data: { action } }) => {
    Keyboard.dismiss();
    // Under a Result it cannot ask, and must not hold back the screens above.
    if (finished.current || !navigation.isFocused())
      navigation.dispatch(action);
    else setHeldExit(action);
  });

  /** Only once, so that a double tap makes one goal. */
  function finish(change: () => void, notice: string): void {
    if (finished.current) return;
    finished.current = true;
    change();
    showNotice(notice, 'correct');
    navigation.goBack();
  }

  const save = (): Promise<void> =>
    form.handleSubmit(details =>
      finish(() => saveGoal(details, goal?.id), t('editor.saved')),
    )();

  return (
    <Page
      avoidKeyboard
      topBar={
        <TopBar
          title={t(goalId ? 'editor.edit' : 'editor.new')}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t('editor.save')} onPress={save} />}
    >
      <GoalFields form={form} onSubmit={save} />
      {goal && (
        <>
          <Button
            variant="text"
            tone="wrong"
            icon={Trash}
            label={t('delete.open')}
            onPress={() => setDeleting(true)}
          />
          <ConfirmSheet
            danger
            visible={deleting}
            title={t('delete.title')}
            text={t('delete.text', { name: goal.specialization })}
            confirmLabel={t('delete.confirm')}
            onConfirm={() =>
              finish(() => removeGoal(goal.id), t('delete.done'))
            }
            onClose={() => setDeleting(false)}
          />
        </>
      )}
      <ConfirmSheet
        danger
        visible={heldExit !== undefined}
        title={t('leave.title')}
        text={t('leave.text')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onConfirm={() => heldExit && navigation.dispatch(heldExit)}
        onClose={() => setHeldExit(undefined)}
      />
    </Page>
  );
}
