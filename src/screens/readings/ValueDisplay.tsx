import { localizeNumber } from '@frimas/domain/format/temperature';
import { isProbeRequired } from '@frimas/domain/readings/applianceDefaults';
import { parseTemperature } from '@frimas/domain/readings/parseTemperature';
import { isInRange } from '@frimas/domain/readings/safeRange';
import { getSuspectedInputError } from '@frimas/domain/readings/suspectedInput';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { colors, tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import type { MeasuredAppliance, ReadingFields } from './useReadingEntry';

/** Below this safe-area height, the value shrinks so that the whole keypad fits. */
const COMPACT_HEIGHT_PX = 600;
const VALUE_SIZES = {
  regular: { fontSize: 64, lineHeight: 72 },
  compact: { fontSize: 44, lineHeight: 50 },
};

interface ValueStatus {
  tone: Tone;
  icon: IconName;
  labelKey: ParseKeys;
}

function getValueStatus(
  valueText: string,
  appliance: MeasuredAppliance,
): ValueStatus {
  const { valueC, error } = parseTemperature(valueText);
  if (error === 'implausible') {
    return {
      tone: 'warning',
      icon: 'close-circle',
      labelKey: 'validation.temperature.implausible',
    };
  }
  if (valueC === null) {
    return {
      tone: 'neutral',
      icon: 'thermometer-outline',
      labelKey: isProbeRequired(appliance.type)
        ? 'readings.probePrompt'
        : 'readings.prompt',
    };
  }
  if (!isInRange(valueC, appliance)) {
    return { tone: 'danger', icon: 'warning', labelKey: 'readings.outOfRange' };
  }
  return getSuspectedInputError(valueC, appliance)
    ? { tone: 'warning', icon: 'help-circle', labelKey: 'readings.toConfirm' }
    : {
        tone: 'success',
        icon: 'checkmark-circle',
        labelKey: 'readings.inRange',
      };
}

interface ValuePanelProps {
  valueText: string;
  appliance: MeasuredAppliance;
}

export function ValuePanel({
  valueText,
  appliance,
}: ValuePanelProps): ReactElement {
  const { t } = useTranslation();
  const value = localizeNumber(valueText, useLocale());
  const { tone, icon, labelKey } = getValueStatus(valueText, appliance);
  const { foreground, background } = tones[tone];
  const valueLabel = value
    ? t('readings.valueLabel', { value })
    : t('readings.emptyValueLabel');
  const insets = useSafeAreaInsets();
  const heightPx = useWindowDimensions().height - insets.top - insets.bottom;
  const valueSize =
    heightPx < COMPACT_HEIGHT_PX ? VALUE_SIZES.compact : VALUE_SIZES.regular;
  useAnnouncement(value && `${valueLabel}, ${t(labelKey)}`);

  return (
    <View style={[styles.display, { backgroundColor: colors[background] }]}>
      <View
        accessible
        role="img"
        aria-label={valueLabel}
        style={[styles.valueRow, { height: valueSize.lineHeight }]}
      >
        <Text
          color={foreground}
          allowFontScaling={false}
          style={[styles.value, valueSize]}
        >
          {value}
        </Text>
        {value === '' && <View style={styles.caret} />}
        <Text variant="display" color={foreground} allowFontScaling={false}>
          °C
        </Text>
      </View>
      <View style={styles.statusRow}>
        <Icon name={icon} size={18} color={foreground} />
        <Text
          variant="detailStrong"
          color={foreground}
          maxFontSizeMultiplier={1.4}
          style={styles.status}
        >
          {t(labelKey)}
        </Text>
      </View>
    </View>
  );
}

interface ValueDisplayProps {
  control: Control<ReadingFields>;
  appliance: MeasuredAppliance;
}

/** Subscribes to the value itself, so that a key press does not re-render its parents. */
export function ValueDisplay({
  control,
  appliance,
}: ValueDisplayProps): ReactElement {
  const valueText = useWatch({ control, name: 'valueText' });
  return <ValuePanel valueText={valueText} appliance={appliance} />;
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.lg,
  },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: {
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  caret: {
    width: 3,
    height: 48,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  status: { flexShrink: 1 },
});
