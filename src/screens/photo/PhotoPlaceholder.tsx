import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { describeFailure } from '../../i18n/describeFailure';
import type { Failure } from '../../store/failure';
import { spacing } from '../../theme/layout';

interface PhotoPlaceholderProps {
  /** `null` when the server answered that it does not have the photo. */
  failure: Failure | null;
}

/** Says why a photo cannot be shown yet. */
export function PhotoPlaceholder({
  failure,
}: PhotoPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  function getMessage(): string {
    if (failure === null) {
      return t('photo.unavailable.notUploaded');
    }
    return failure.kind === 'unreachable' || failure.kind === 'slow'
      ? t('photo.unavailable.offline')
      : describeFailure(failure, t);
  }

  return (
    <View style={styles.placeholder}>
      <Icon
        name={failure ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        size={32}
        color="textSecondary"
      />
      <Text variant="detail" color="textSecondary" align="center">
        {getMessage()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
