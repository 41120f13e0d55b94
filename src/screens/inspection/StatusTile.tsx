import { localizeNumber } from '@frimas/domain/format/temperature';
import type { ViewStatus } from '@frimas/domain/inspection/gridView';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { colors, type ColorName } from '../../theme/colors';
import { radii } from '../../theme/layout';

interface TileAppearance {
  foreground: ColorName;
  background: ColorName;
  border?: ColorName;
  icon?: IconName;
}

const TILE_APPEARANCES: Record<ViewStatus, TileAppearance> = {
  inRange: { foreground: 'success', background: 'successTint' },
  outOfRange: {
    foreground: 'onPrimary',
    background: 'danger',
    icon: 'warning',
  },
  done: { foreground: 'success', background: 'successTint', icon: 'checkmark' },
  noRecord: { foreground: 'warning', background: 'warningTint', icon: 'close' },
  closed: {
    foreground: 'textSecondary',
    background: 'divider',
    icon: 'moon-outline',
  },
  outOfService: {
    foreground: 'textSecondary',
    background: 'divider',
    icon: 'construct-outline',
  },
  notSynced: {
    foreground: 'warning',
    background: 'surface',
    border: 'warning',
    icon: 'help',
  },
  notDue: {
    foreground: 'controlOutline',
    background: 'background',
    icon: 'remove',
  },
  inactive: { foreground: 'textSecondary', background: 'background' },
  future: {
    foreground: 'textSecondary',
    background: 'surface',
    border: 'border',
  },
};

interface StatusTileProps {
  status: ViewStatus;
  valueC?: number | null;
  hasAmendment?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The drawing of a cell, in the grid and in its legend. */
export function StatusTile({
  status,
  valueC = null,
  hasAmendment = false,
  style,
}: StatusTileProps): ReactElement {
  const locale = useLocale();
  const {
    foreground,
    background,
    border = background,
    icon,
  } = TILE_APPEARANCES[status];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {icon && (
        <Icon name={icon} size={valueC === null ? 18 : 12} color={foreground} />
      )}
      {valueC !== null && (
        <Text variant="detailStrong" color={foreground} style={styles.value}>
          {localizeNumber(valueC.toFixed(1), locale)}
        </Text>
      )}
      {hasAmendment && (
        <Text
          variant="bodyStrong"
          color={foreground}
          allowFontScaling={false}
          style={styles.amendmentMark}
        >
          *
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  // The tighter spacing fits a value such as −18,5 in the narrowest cell.
  value: { fontSize: 13, letterSpacing: -0.3 },
  amendmentMark: { position: 'absolute', top: -3, right: 3 },
});
