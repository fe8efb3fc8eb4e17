import { normalizeDigits, SIGN_IN_CODE_LENGTH, tokenRequestSchema } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES, spacing, TEXT_STYLES } from '../../shared/theme';
import { Banner, Button, FormTextField, ScrollBody, Span } from '../../shared/ui';
import { ResendCodeButton } from './ResendCodeButton';
import { useStorageOwner } from './SessionProvider';
import { SignInIntro } from './SignInIntro';
import { useAccountRequest } from './useAccountRequest';

interface CodeFormProps {
  email: string;
  onEditEmail: () => void;
}

export function CodeForm({ email, onEditEmail }: CodeFormProps): ReactElement {
  const owner = useStorageOwner();
  const { control, handleSubmit, setError, clearErrors, setValue, reset } = useForm({
    defaultValues: { email, code: '' },
    resolver: yupResolver(tokenRequestSchema),
  });
  const showError = (message: string): void => setError('code', { message });
  const { sendRequest, isPending } = useAccountRequest(showError);

  const submitForm = handleSubmit(({ code }) =>
    sendRequest((authenticator) => authenticator.signIn(email, code)),
  );

  // `maxLength` would truncate a pasted "123 456" before its space is removed.
  const changeCode = (text: string): void => {
    const digits = normalizeDigits(text).replace(/\D/g, '');
    setValue('code', digits.slice(0, SIGN_IN_CODE_LENGTH));
    clearErrors('code');
    if (digits.length === SIGN_IN_CODE_LENGTH) void submitForm();
  };

  return (
    <ScrollBody footer={<Button label="Continue" isLoading={isPending} onPress={submitForm} />}>
      <SignInIntro title="Check your email">
        We sent a code to{' '}
        <Span weight="semibold" color="onSurface">
          {email}
        </Span>
        . It works for 10 minutes.
      </SignInIntro>
      {owner && owner.email !== email && (
        <Banner
          icon="repeat"
          tint="orange"
          title="You’re switching accounts"
          message={`What’s on this phone stays with ${owner.email}. Sign in with that email to see it again.`}
        />
      )}
      <FormTextField
        control={control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.4}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
        style={styles.code}
      />
      <View>
        <ResendCodeButton email={email} onCodeSent={() => reset()} onFailure={showError} />
        <Button label="Change email" variant="text" size="compact" onPress={onEditEmail} />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_STYLES.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
