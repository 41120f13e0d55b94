import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import { useGetOutboxCountsQuery } from '../../store/syncApi';
import { selectSyncStatus } from '../../store/syncSlice';
import { colors, tones } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { useSyncNotice } from './useSyncNotice';

const MAX_FONT_SCALE = 1.4;

/** The bars above the tabs. They are absent while sync works normally. */
export function SyncStatusBar(): ReactElement {
  return (
    <>
      <NoticeBar />
      <OfflineBar />
    </>
  );
}

function NoticeBar(): ReactElement | null {
  const navigation = useStackNavigation();
  const notice = useSyncNotice();
  useAnnouncement(notice?.message);
  if (!notice) {
    return null;
  }
  const { foreground, background } = tones[notice.tone];
  return (
    <Touchable
      aria-label={notice.message}
      onPress={() => navigation.navigate(notice.routeName)}
      style={[
        styles.bar,
        styles.noticeBar,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name="warning-outline" size={20} color={foreground} />
      <Text
        variant="detailStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.noticeText}
      >
        {notice.message}
      </Text>
      <Icon name="chevron-forward" size={20} color={foreground} />
    </Touchable>
  );
}

function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline, failure } = useAppSelector(selectSyncStatus);
  const sessionStatus = useAppSelector(selectSessionStatus);
  const pendingCount = useGetOutboxCountsQuery().data?.pendingCount ?? 0;
  // An expired session has its own notice.
  const isVisible =
    !isOnline || (failure !== null && sessionStatus !== 'sessionExpired');
  const status = t(
    isOnline ? 'sync.statusBar.syncFailed' : 'sync.statusBar.offline',
  );
  useAnnouncement(isVisible ? status : undefined);
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, styles.offlineBar]}>
      <Icon name="cloud-offline-outline" size={16} color="onPrimary" />
      <Text
        variant="captionStrong"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.offlineText}
      >
        {pendingCount > 0
          ? t('sync.statusBar.withPending', { status, pendingCount })
          : status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
  },
  noticeBar: { minHeight: sizes.touchTarget },
  noticeText: { flex: 1 },
  offlineBar: { backgroundColor: colors.textSecondary },
  offlineText: { flexShrink: 1 },
});
