import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../store/notice';
import type { SignedInNavigation } from '../navigation/routes';
import type { PracticePlan } from '../store/sittings';
import { useAccount } from './useAccount';

interface PracticeStarter {
  /** Fetches the questions that are not on the device, then opens the session. */
  startPractice(plan: PracticePlan): Promise<void>;
  starting: boolean;
}

export function useStartPractice(): PracticeStarter {
  const { t } = useTranslation();
  const navigation = useNavigation<SignedInNavigation>();
  const { sittings, texts, images } = useAccount();
  const [starting, setStarting] = useState(false);
  // State alone would let a double tap through before the next render.
  const busy = useRef(false);

  async function startPractice(plan: PracticePlan): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setStarting(true);
    // If the server is away, the session goes ahead with what is on the device.
    await texts.load(plan.questionIds).catch(() => {});
    busy.current = false;
    setStarting(false);
    if (!navigation.isFocused()) return;

    const { peek } = texts.store.getState();
    const questions = plan.questionIds.flatMap(id => peek(id) ?? []);
    if (questions.length === 0)
      return showNotice(t('sync.practiceUnavailable'), 'wrong');
    if (questions.length < plan.questionIds.length) {
      showNotice(
        t('sync.practiceShortened', { count: questions.length }),
        'caution',
      );
    }
    void Promise.allSettled(
      questions.flatMap(question => question.images).map(images.fetch),
    );
    const attempt = sittings.startPractice({
      ...plan,
      questionIds: questions.map(question => question.id),
    });
    navigation.navigate('Sitting', { attemptId: attempt.id });
  }

  return { startPractice, starting };
}
