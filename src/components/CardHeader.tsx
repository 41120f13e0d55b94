import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/layout';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabels } from './RowLabels';

interface CardHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function CardHeader({
  icon,
  tone,
  title,
  detail,
  trailing,
}: CardHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <RowLabels title={title} detail={detail} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
