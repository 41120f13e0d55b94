import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/stack';

export function RecallButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      isCompact
      variant="text"
      icon="megaphone-outline"
      label={t('recall.title')}
      onPress={() => navigation.navigate('Recall')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // With large text the label wraps, which leaves room for the screen's title.
  button: { maxWidth: 190 },
});
