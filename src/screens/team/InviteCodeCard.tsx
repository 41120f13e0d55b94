import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { FailureBanner } from '../../components/FailureBanner';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../store/useAsyncAction';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { RotateCodeButton } from './RotateCodeButton';

interface InviteCodeCardProps {
  restaurantName: string;
  inviteCode: string;
}

export function InviteCodeCard({
  restaurantName,
  inviteCode,
}: InviteCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const shareAction = useAsyncAction(() =>
    sharing.shareText(t('team.invite.message', { restaurantName, inviteCode })),
  );

  return (
    <Card>
      <CardHeader
        icon="key-outline"
        title={t('team.invite.title')}
        detail={t('team.invite.detail')}
      />
      <View style={styles.codeRow}>
        <Text
          selectable
          testID="invite-code"
          variant="heading"
          color="primaryDark"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {inviteCode}
        </Text>
        <IconButton
          icon="share-outline"
          label={t('team.invite.share')}
          color="primary"
          backgroundColor="surface"
          onPress={shareAction.run}
        />
      </View>
      <FailureBanner failure={shareAction.failure} />
      <RotateCodeButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  codeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
  code: { flex: 1, letterSpacing: 3 },
});
