import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { getFailure } from '../../store/failure';
import { useGetPhotoUriQuery } from '../../store/photosApi';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { FullScreenModal } from './FullScreenModal';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { ZoomableImage } from './ZoomableImage';

const PHOTO_RETRY_DELAY_MS = 5000;

interface RecordPhotoProps {
  mediaId: string;
  /** Names the photo for screen readers, and in the full-screen view. */
  title?: string;
  height?: number;
}

/** Shows the local file, or downloads it once. A press opens it full screen. */
export function RecordPhoto({
  mediaId,
  title,
  height = 180,
}: RecordPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const {
    currentData: uri,
    error,
    isFetching,
    requestId,
    refetch,
  } = useGetPhotoUriQuery(mediaId, {
    refetchOnMountOrArgChange: true,
  });
  const [isEnlarged, setIsEnlarged] = useState(false);
  const label = title ?? t('photo.title');

  useEffect(() => {
    if (!uri && !isFetching) {
      return clock.setTimer(refetch, PHOTO_RETRY_DELAY_MS);
    }
  }, [clock, isFetching, refetch, requestId, uri]);

  if (!uri) {
    return (
      <View style={[styles.frame, { minHeight: height }]}>
        {uri === null || error ? (
          <PhotoPlaceholder failure={error ? getFailure(error) : null} />
        ) : (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.accent}
          />
        )}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('photo.enlarge', { title: label })}
        onPress={() => setIsEnlarged(true)}
        style={[styles.frame, styles.loadedFrame]}
      >
        <Image source={{ uri }} resizeMode="contain" style={{ height }} />
        <View style={styles.enlargeBadge}>
          <Icon name="expand" size={16} color="onPrimary" />
        </View>
      </Touchable>
      {isEnlarged && (
        <FullScreenModal title={label} onClose={() => setIsEnlarged(false)}>
          <ZoomableImage uri={uri} label={label} />
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.divider,
  },
  loadedFrame: { backgroundColor: colors.text },
  enlargeBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.backdrop,
  },
});
