import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';
import { useNowMs } from '../../context/useNowMs';
import { useAppDispatch } from '../../store/hooks';
import { requestCode } from '../../store/sessionActions';
import { useAsyncAction } from '../../store/useAsyncAction';
import { spacing } from '../../theme/layout';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  onResent: () => void;
}

export function ResendCode({ email, onResent }: ResendCodeProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { clock } = useServices();
  const nowMs = useNowMs(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);

  const resendAction = useAsyncAction(async () => {
    await dispatch(requestCode(email)).unwrap();
    setSentAtMs(clock.getNowMs());
    showToast(t('auth.code.resent'));
    onResent();
  });

  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  return (
    <View style={styles.container}>
      <FailureBanner failure={resendAction.failure} />
      <Text variant="detail" color="textSecondary" align="center">
        {t('auth.code.spamHint')}
      </Text>
      {remainingSeconds > 0 ? (
        <Text variant="detailStrong" color="textSecondary" align="center">
          {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isLoading={resendAction.isPending}
          onPress={resendAction.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
