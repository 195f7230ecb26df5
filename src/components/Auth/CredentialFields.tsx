import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Credentials } from '../../../core/records/account';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  isNew?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({
  form: { control, setFocus },
  isNew,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  return (
    <>
      <EmailField
        control={control}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={isNew}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
