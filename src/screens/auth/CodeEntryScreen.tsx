import { SIGN_IN_CODE_LENGTH } from '@frimas/domain/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { getFailure, type Failure } from '../../store/failure';
import { useAppDispatch } from '../../store/hooks';
import { verifyCode } from '../../store/sessionActions';
import { useAsyncAction } from '../../store/useAsyncAction';
import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { useSignInConfirmation } from './useSignInConfirmation';

function isCodeRefused(failure: Failure | null): boolean {
  return (
    failure?.kind === 'refused' &&
    (failure.errorCode === 'code_invalid' ||
      failure.errorCode === 'code_expired')
  );
}

export function CodeEntryScreen({
  navigation,
  route,
}: StackScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typedCode, setTypedCode] = useState('');
  // The code is single-use, so cancelling returns to the e-mail form.
  const { confirmationDialog, handleSignInResult } = useSignInConfirmation(
    navigation.goBack,
  );

  const verification = useAsyncAction(async (code: string) => {
    try {
      handleSignInResult(await dispatch(verifyCode({ email, code })).unwrap());
    } catch (error) {
      if (isCodeRefused(getFailure(error))) {
        setTypedCode('');
      }
      throw error;
    }
  });

  function handleCodeChange(code: string): void {
    if (code === typedCode) {
      return;
    }
    setTypedCode(code);
    verification.clearFailure();
    if (code.length === SIGN_IN_CODE_LENGTH) {
      verification.run(code);
    }
  }

  function resetCode(): void {
    setTypedCode('');
    verification.clearFailure();
  }

  const isComplete = typedCode.length === SIGN_IN_CODE_LENGTH;

  return (
    <Screen
      backgroundColor="surface"
      footer={
        <Button
          label={t(
            isComplete && verification.failure
              ? 'common.retry'
              : 'auth.code.submit',
          )}
          isDisabled={!isComplete}
          isLoading={verification.isPending}
          onPress={() => verification.run(typedCode)}
        />
      }
    >
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        backgroundColor="divider"
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="display">
        {t('auth.code.title')}
      </Text>
      <View>
        <Text color="textSecondary">{t('auth.code.sentTo')}</Text>
        <Text variant="bodyStrong" color="primary">
          {email}
        </Text>
      </View>
      <CodeInput
        code={typedCode}
        isInvalid={isCodeRefused(verification.failure)}
        onChange={handleCodeChange}
      />
      <FailureBanner failure={verification.failure} />
      <ResendCode email={email} onResent={resetCode} />
      {confirmationDialog}
    </Screen>
  );
}
