import { codeRequestSchema } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, ScrollBody } from '../../shared/ui';
import { SignInIntro } from './SignInIntro';
import { useAccountRequest } from './useAccountRequest';

interface EmailFormProps {
  defaultEmail: string;
  /** Receives the normalized address. */
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: defaultEmail },
    resolver: yupResolver(codeRequestSchema),
  });
  const { sendRequest, isPending } = useAccountRequest((message) => setError('email', { message }));

  const submitForm = handleSubmit(async ({ email }) => {
    if (await sendRequest((authenticator) => authenticator.requestCode(email))) onCodeSent(email);
  });

  return (
    <ScrollBody
      footer={<Button label="Email me a code" isLoading={isPending} onPress={submitForm} />}
    >
      <SignInIntro title="Keep your move safe">
        Back up your move and sync it between phones, free. New or returning, all you need is your
        email.
      </SignInIntro>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Banner
        icon="users"
        tint="green"
        title="Moving with someone?"
        message="A household shares a move by using one email on each phone."
      />
    </ScrollBody>
  );
}
