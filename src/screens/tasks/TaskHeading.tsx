import type { CleaningTask } from '@frimas/domain/records/cleaningTask';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/layout';
import { describeTask } from './describeTask';

export function TaskHeading({ task }: { task: CleaningTask }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.heading}>
      <IconTile icon="sparkles-outline" size={64} />
      <Text role="heading" variant="heading" align="center">
        {task.name}
      </Text>
      <Text color="textSecondary" align="center">
        {describeTask(task, locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
