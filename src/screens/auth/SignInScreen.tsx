import { emailSchema } from '@frimas/domain/api/auth';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { FormTextField } from '../../components/form/FormFields';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestCode } from '../../store/sessionActions';
import { selectSessionStatus, selectUser } from '../../store/sessionSlice';
import { useAsyncAction } from '../../store/useAsyncAction';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { LanguageSelector } from '../settings/LanguageSelector';
import { BrandHeader } from './BrandHeader';

const signInFormSchema = z.object({ email: emailSchema });

export function SignInScreen({
  navigation,
}: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const status = useAppSelector(selectSessionStatus);
  const { control, handleSubmit, clearErrors } = useZodForm(signInFormSchema, {
    email: user?.email ?? '',
  });

  // A field error holds text in the locale of its validation.
  useEffect(() => clearErrors(), [clearErrors, locale]);

  const codeRequest = useAsyncAction(async (email: string) => {
    await dispatch(requestCode(email)).unwrap();
    navigation.navigate('CodeEntry', { email });
  });
  const submitEmail = handleSubmit(({ email }) => codeRequest.run(email));
  const openCodeEntry = handleSubmit(({ email }) =>
    navigation.navigate('CodeEntry', { email }),
  );

  const { failure } = codeRequest;
  // A request that timed out may have been processed, and a rate limit follows earlier codes.
  const mayHaveCode =
    failure?.kind === 'slow' ||
    (failure?.kind === 'refused' && failure.errorCode === 'rate_limited');

  return (
    <Screen
      title={
        status === 'sessionExpired'
          ? t('auth.signIn.titleAfterExpiry')
          : undefined
      }
      backgroundColor="surface"
      contentStyle={styles.content}
      footer={
        <>
          <FailureBanner failure={failure} />
          {mayHaveCode && (
            <Button
              variant="text"
              label={t('auth.signIn.hasCode')}
              onPress={openCodeEntry}
            />
          )}
          <Button
            label={t(failure ? 'common.retry' : 'auth.signIn.submit')}
            isLoading={codeRequest.isPending}
            onPress={submitEmail}
          />
        </>
      }
    >
      {status === 'signedOut' && (
        <View style={styles.languageSelector}>
          <LanguageSelector />
        </View>
      )}
      <BrandHeader />
      <View style={styles.headingRow}>
        <View style={styles.rule} />
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          style={styles.heading}
        >
          {t('auth.signIn.heading')}
        </Text>
        <View style={styles.rule} />
      </View>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        hint={t('auth.signIn.emailHint')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  languageSelector: { alignSelf: 'center', width: 280 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
