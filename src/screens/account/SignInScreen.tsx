import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../components/theme/tokens';
import { AuthFailureNotice } from '../../components/account/AuthFailureNotice';
import { Wordmark } from '../../components/account/Wordmark';
import { PasswordField } from '../../components/form/PasswordField';
import { useSignInForm } from '../../hooks/account/useSignInForm';
import { CodeScreen } from './CodeScreen';

/** `expiredEmail` is the address of a session that the server has ended. */
export function SignInScreen({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const form = useSignInForm(expiredEmail ?? '');
  const passwordRef = useRef<TextInput>(null);

  if (form.codeRecipient !== null) {
    return (
      <CodeScreen
        email={form.codeRecipient}
        description={t('account.code.description', { email: form.codeRecipient })}
        onSubmit={form.submitCode}
        onBack={form.cancelCode}
      />
    );
  }

  return (
    <Screen
      footer={
        <>
          <AuthFailureNotice reason={form.failureReason} />
          <Button
            variant="secondary"
            icon="email-outline"
            label={t('account.signIn.requestCode')}
            isBusy={form.pendingName === 'sign_in_code'}
            onPress={() => form.requestCode('sign_in_code')}
          />
          <Button
            label={t('account.signIn.submit')}
            isBusy={form.pendingName === 'password'}
            onPress={form.submitPassword}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <Wordmark />
        {expiredEmail === undefined && (
          <AppText color="muted" style={styles.centered}>
            {t('account.signIn.tagline')}
          </AppText>
        )}
      </View>
      {expiredEmail !== undefined && (
        <Notice title={t('account.signIn.expiredTitle')} message={t('account.signIn.expiredMessage')} />
      )}
      <TextField
        label={t('account.signIn.email')}
        value={form.emailText}
        onChangeText={form.setEmailText}
        error={form.emailErrorKey && t(form.emailErrorKey)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        onNext={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label={t('account.signIn.password')}
        value={form.password}
        onChangeText={form.setPassword}
        error={form.isPasswordMissing ? t('account.signIn.passwordRequired') : undefined}
        autoComplete="current-password"
        onSubmitEditing={form.submitPassword}
      />
      <View style={styles.forgotPassword}>
        <Button
          variant="text"
          label={t('account.signIn.forgotPassword')}
          isBusy={form.pendingName === 'reset_code'}
          onPress={() => form.requestCode('reset_code')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  forgotPassword: { alignItems: 'flex-end', marginTop: -SPACING.sm, marginRight: -SPACING.md },
  centered: { textAlign: 'center' },
});
