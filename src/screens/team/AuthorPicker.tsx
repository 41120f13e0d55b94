import { listNameOnlyMembers } from '@frimas/domain/members/memberLists';
import type { Member } from '@frimas/domain/records/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useListMembersQuery } from '../../store/recordsApi';
import { colors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/layout';
import { AddNameButton } from './AddNameButton';

interface AuthorPickerProps {
  selectedId: string | null;
  onSelect: (memberId: string) => void;
}

function AuthorGrid({
  authors,
  selectedId,
  onSelect,
}: AuthorPickerProps & { authors: Member[] }): ReactElement {
  const { t } = useTranslation();
  if (authors.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('team.author.emptyTitle')}
        message={t('team.author.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {authors.map(({ id, displayName }) => (
        <Touchable
          key={id}
          aria-label={displayName}
          onPress={() => onSelect(id)}
          style={[styles.tile, id === selectedId && styles.selectedTile]}
        >
          <Avatar name={displayName} />
          <Text variant="bodyStrong" align="center">
            {displayName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function AuthorPicker({
  selectedId,
  onSelect,
}: AuthorPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useListMembersQuery();
  return (
    <Screen
      title={t('team.author.title')}
      footer={
        <AddNameButton label={t('team.author.addOwnName')} onAdded={onSelect} />
      }
    >
      <QueryContent query={query}>
        {members => (
          <AuthorGrid
            authors={listNameOnlyMembers(members)}
            selectedId={selectedId}
            onSelect={onSelect}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    ...shadows.card,
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
});
