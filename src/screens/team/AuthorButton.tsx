import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useListMembersQuery } from '../../store/recordsApi';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';

interface AuthorButtonProps {
  authorId: string;
  onPress: () => void;
}

export function AuthorButton({
  authorId,
  onPress,
}: AuthorButtonProps): ReactElement {
  const { t } = useTranslation();
  const { data: members } = useListMembersQuery();
  const name = members?.find(({ id }) => id === authorId)?.displayName ?? '';

  return (
    <Touchable
      aria-label={t('team.author.change', { name })}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.pill}>
        <Text
          variant="detailStrong"
          color="primaryDark"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="swap-horizontal" size={16} color="primaryDark" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 128,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  name: { flexShrink: 1 },
});
