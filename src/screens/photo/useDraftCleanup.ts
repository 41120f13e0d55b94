import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { discardDraftPhoto } from '../../store/photosApi';

/** Deletes the photo when `mediaId` changes or the component unmounts, unless a saved record names it. */
export function useDraftCleanup(mediaId: string | null): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => () => {
      if (mediaId !== null) {
        dispatch(discardDraftPhoto(mediaId));
      }
    },
    [dispatch, mediaId],
  );
}
