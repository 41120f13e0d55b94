import {
  formatTemperature,
  localizeNumber,
} from '@frimas/domain/format/temperature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { MeasuredAppliance } from '../readings/useReadingEntry';
import { ValuePanel } from '../readings/ValueDisplay';
import type {
  Proposal,
  ReadFailureReason,
  ReadingPhoto,
} from './useReadingPhoto';

const DISPLAY_UNITS = ['C', 'F'] as const;

const FAILURE_ICONS: Record<ReadFailureReason, IconName> = {
  unreadable: 'eye-off-outline',
  offline: 'cloud-offline-outline',
  slow: 'hourglass-outline',
  refused: 'alert-circle-outline',
};

function ReadProgress(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('photo.read.inProgress'));
  return (
    <View style={styles.status}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="section" align="center">
        {t('photo.read.inProgress')}
      </Text>
    </View>
  );
}

function ReadFailure({ reason }: { reason: ReadFailureReason }): ReactElement {
  const { t } = useTranslation();
  const title = t(`photo.read.failure.${reason}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.status}>
      <IconTile icon={FAILURE_ICONS[reason]} tone="warning" />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`photo.read.failure.${reason}.message`)}{' '}
        {t('photo.read.staysAttached')}
      </Text>
    </View>
  );
}

interface ReadResultProps {
  photo: ReadingPhoto;
  appliance: MeasuredAppliance;
}

function ProposalView({
  proposal: { valueC, displayUnit, displayValue },
  photo: { selectedUnit, selectUnit },
  appliance,
}: ReadResultProps & { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const displayText = localizeNumber(String(displayValue ?? valueC), locale);
  return (
    <>
      <ValuePanel valueText={String(valueC)} appliance={appliance} />
      {displayUnit === null && (
        <SegmentedControl
          label={t('photo.read.displayUnit')}
          options={DISPLAY_UNITS.map(unit => ({
            value: unit,
            label: t('photo.read.displayShows', { displayText, unit }),
          }))}
          value={selectedUnit}
          onChange={selectUnit}
        />
      )}
      {displayUnit === 'F' ? (
        <Banner
          tone="primary"
          icon="swap-horizontal"
          message={t('photo.read.converted', {
            displayValue: displayText,
            value: formatTemperature(valueC, locale),
          })}
        />
      ) : (
        <Text variant="detail" color="textSecondary" align="center">
          {t('photo.read.check')}
        </Text>
      )}
    </>
  );
}

export function ReadResult(props: ReadResultProps): ReactElement {
  const { readState } = props.photo;
  switch (readState.status) {
    case 'inProgress':
      return <ReadProgress />;
    case 'failed':
      return <ReadFailure reason={readState.reason} />;
    case 'proposed':
      return <ProposalView {...props} proposal={readState.proposal} />;
  }
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
