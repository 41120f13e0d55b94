import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ScreenModal } from '../../components/ScreenModal';
import { colors } from '../../theme/colors';

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({
  title,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal label={title} onClose={onClose}>
      <View
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        <Header
          title={title}
          action={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          }
        />
        {children}
      </View>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: colors.surface },
});
