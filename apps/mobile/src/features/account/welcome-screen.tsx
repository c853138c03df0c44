import { emailField, signInCodeField, SPORTS } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Column, Notice, onDemand, Row, showToast, Text, TextField } from '@/components/ui';
import { SportIcon } from '@/features/workout-view';
import { accountText as t } from '@/i18n/en/account';
import { CAN_CHOOSE_SERVER } from '@/platform/server-address';
import type { Refusal } from '@/store';
import { space, themedStyles } from '@/theme';
import { ServerField } from './server-field';
import { useSignIn } from './use-sign-in';

const PlatformSignIn = onDemand(async () => (await import('./platform-sign-in')).PlatformSignIn);

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xl,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
}));

export function WelcomeScreen({ cause }: { cause?: Refusal }): ReactNode {
  const styles = useStyles();
  const { options, isBusy, failure, setFailure, submit } = useSignIn();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string>();

  const sendCode = async (): Promise<void> => {
    const address = emailField.safeParse(email);
    if (!address.success) return setFailure(address.error.issues[0]?.message);
    if (!(await submit({ email: address.data }))) return;
    if (sentTo) showToast(t('resent'));
    setCode('');
    setSentTo(address.data);
  };

  const signIn = (): void => {
    const digits = signInCodeField.safeParse(code);
    if (!digits.success) return setFailure(digits.error.issues[0]?.message);
    Keyboard.dismiss();
    void submit({ email: sentTo, code: digits.data });
  };

  const changeEmail = (): void => {
    setFailure(undefined);
    setSentTo(undefined);
  };

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="lg">
            <Row spread>
              {SPORTS.map((sport) => (
                <SportIcon key={sport} sport={sport} size={26} />
              ))}
            </Row>
            <Text kind="display" role="heading" aria-level={1}>
              {t('appName')}
            </Text>
            <Text kind="lead" tone="softInk">
              {t('pitch')}
            </Text>
          </Column>
          {sentTo ? (
            <Column key="code">
              <Notice
                icon="email-outline"
                text={options?.mail === 'console' ? t('codeInConsole') : t('codeSent', { email: sentTo })}
              />
              <TextField
                label={t('code')}
                error={failure}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                value={code}
                onChange={setCode}
                onSubmitEditing={signIn}
              />
              <Button kind="main" label={t('signIn')} busy={isBusy} onPress={signIn} />
              <Row spread wrap>
                <Button kind="link" label={t('resend')} onPress={sendCode} />
                <Button kind="link" label={t('otherEmail')} onPress={changeEmail} />
              </Row>
            </Column>
          ) : (
            <Column key="email">
              {cause && <Notice tone={cause === 'expired' ? 'caution' : undefined} text={t(cause)} />}
              {CAN_CHOOSE_SERVER && <ServerField />}
              <TextField
                label={t('email')}
                error={failure}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                value={email}
                onChange={setEmail}
                onSubmitEditing={sendCode}
              />
              <Button kind="main" label={t('sendCode')} busy={isBusy} onPress={sendCode} />
              {options && (options.apple ?? options.google) && (
                <PlatformSignIn options={options} onToken={submit} onFailure={setFailure} />
              )}
              <Text kind="caption" centred>
                {t('free')}
              </Text>
            </Column>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
