import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { listRow } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabels } from './RowLabels';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  tone,
  label,
  detail,
  trailing,
  onPress,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={44} />
      <RowLabels title={label} detail={detail} />
    </>
  );

  if (!onPress) {
    return (
      <View style={listRow}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      style={listRow}
    >
      {content}
      {trailing ?? (
        <Icon name="chevron-forward" size={20} color="controlOutline" />
      )}
    </Touchable>
  );
}
