import { getCorrectionKind } from '@frimas/domain/history/describeEntry';
import {
  getEntryVersion,
  type EntryVersion,
} from '@frimas/domain/history/historyEntry';
import { CORRECTION_KIND_LABELS } from '@frimas/domain/history/historyLabels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';
import { RecordPhoto } from '../photo/RecordPhoto';
import { DetailList } from './DetailList';
import type { EntryProps } from './EntryProps';
import { FlagBadge } from './FlagBadge';
import { getMediaId } from './getMediaId';
import { listVersionDetails } from './listVersionDetails';
import { ResultText } from './ResultText';

interface VersionCardProps extends EntryProps {
  /** The entry's original or one of its corrections. */
  record: EntryVersion['record'];
}

export function VersionCard({
  entry,
  context,
  record,
}: VersionCardProps): ReactElement {
  const { t } = useTranslation();
  const version = getEntryVersion(entry, record);
  const mediaId = getMediaId(record);
  const title =
    record.amendsId === null
      ? t('history.entry.original')
      : CORRECTION_KIND_LABELS[getCorrectionKind(entry.original, record)][
          context.locale
        ];
  const isOutOfRange =
    version.entityType === 'reading' && !version.record.inRange;

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {!record.isVoid && (
          <ResultText
            version={version}
            variant="bodyStrong"
            isReplaced={record.id !== entry.current.id}
          />
        )}
      </View>
      {isOutOfRange && !record.isVoid && <FlagBadge flag="outOfRange" />}
      {mediaId && mediaId !== getMediaId(entry.current) && (
        <RecordPhoto mediaId={mediaId} />
      )}
      <DetailList details={listVersionDetails(version, context, t)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
