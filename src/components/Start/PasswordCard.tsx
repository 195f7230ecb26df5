import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { ExamStart } from '../../store/examStart';
import { Card } from '../Card';
import { InlineMessage } from '../InlineMessage';
import { TextField } from '../TextField';
import { DownloadStatus } from './DownloadStatus';

interface PasswordCardProps {
  start: ExamStart;
  isFree: boolean;
}

export function PasswordCard({
  start,
  isFree,
}: PasswordCardProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'start.password' });
  const step = useStore(start.store, state => state.step);
  const password = useStore(start.store, state => state.password);
  const mustWait = useStore(start.store, state => state.waitSec > 0);
  const problem = step.name === 'password' ? step.problem : undefined;
  const isAccepted = !['password', 'checking', 'notEntitled'].includes(
    step.name,
  );

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (step.name === 'password' && step.problem === 'empty')
      input.current?.focus();
  }, [step]);

  return (
    <Card>
      <TextField
        ref={input}
        password
        label={t('label')}
        hint={t(isFree ? 'inInstructions' : 'fromSchool')}
        error={problem && t(problem)}
        success={isAccepted ? t('correct') : undefined}
        value={password}
        onChangeText={start.type}
        readOnly={isAccepted}
        // Not the account's password, which a password manager would offer.
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={start.sendPassword}
      />
      {mustWait && <InlineMessage tone="caution" text={t('wait')} />}
      {isAccepted && <DownloadStatus step={step} />}
    </Card>
  );
}
