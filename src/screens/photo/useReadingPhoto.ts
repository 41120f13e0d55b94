import type { PhotoReadResponse } from '@frimas/domain/api/media';
import { convertFahrenheitToCelsius } from '@frimas/domain/readings/fahrenheit';
import type { Reading } from '@frimas/domain/records/reading';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useRef, useState } from 'react';
import { getFailure } from '../../store/failure';
import { useAppSelector } from '../../store/hooks';
import { useReadPhotoQuery } from '../../store/photosApi';
import { selectIsOnline } from '../../store/syncSlice';
import { useDraftCleanup } from './useDraftCleanup';

export type ReadFailureReason = 'unreadable' | 'offline' | 'slow' | 'refused';

type DisplayUnit = NonNullable<PhotoReadResponse['displayUnit']>;

export type Proposal = PhotoReadResponse & { valueC: number };

type ReadState =
  | { status: 'inProgress' }
  | { status: 'proposed'; proposal: Proposal }
  | { status: 'failed'; reason: ReadFailureReason };

export interface ReadingPhoto {
  /** The open step of Photo Read. */
  step: 'camera' | 'review' | null;
  mediaId: string | null;
  readState: ReadState;
  /** The user's choice for a display that shows no unit. */
  selectedUnit: DisplayUnit;
  selectUnit: (unit: DisplayUnit) => void;
  setStep: (step: ReadingPhoto['step']) => void;
  attachPhoto: (mediaId: string) => void;
  removePhoto: () => void;
  /** Records that the entered value comes from the proposal. */
  acceptProposal: () => void;
  getRecordFields: (
    valueC: number,
  ) => Pick<Reading, 'source' | 'mediaId' | 'photoProposedC'>;
}

function convertFromFahrenheit(response: PhotoReadResponse): PhotoReadResponse {
  return response.valueC === null
    ? response
    : { ...response, valueC: convertFahrenheitToCelsius(response.valueC) };
}

function getReadState(
  response: PhotoReadResponse | undefined,
  error: unknown,
  isOnline: boolean,
): ReadState {
  if (response) {
    const { valueC } = response;
    return valueC === null
      ? { status: 'failed', reason: 'unreadable' }
      : { status: 'proposed', proposal: { ...response, valueC } };
  }
  if (!error) {
    // The request is still sent, and its proposal shown, in case the connectivity flag is wrong.
    return isOnline
      ? { status: 'inProgress' }
      : { status: 'failed', reason: 'offline' };
  }
  switch (getFailure(error).kind) {
    case 'unreachable':
      return { status: 'failed', reason: 'offline' };
    case 'slow':
      return { status: 'failed', reason: 'slow' };
    default:
      return { status: 'failed', reason: 'refused' };
  }
}

/** The photo of one reading, and the server's proposal. It never writes to the form, so a late proposal overwrites nothing. */
export function useReadingPhoto(): ReadingPhoto {
  const [step, setStep] = useState<ReadingPhoto['step']>(null);
  const [mediaId, setMediaId] = useState<string | null>(null);
  const [selectedUnit, selectUnit] = useState<DisplayUnit>('C');
  // A ref, because confirming saves before the next render.
  const acceptedMediaId = useRef<string | null>(null);
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData, error } = useReadPhotoQuery(mediaId ?? skipToken);
  const response =
    currentData && selectedUnit === 'F'
      ? convertFromFahrenheit(currentData)
      : currentData;
  useDraftCleanup(mediaId);

  return {
    step,
    mediaId,
    readState: getReadState(response, error, isOnline),
    selectedUnit,
    selectUnit,
    setStep,
    attachPhoto(newMediaId) {
      setMediaId(newMediaId);
      selectUnit('C');
      // The user may have returned to the keypad during the capture.
      setStep(currentStep => currentStep && 'review');
    },
    removePhoto() {
      setMediaId(null);
      setStep(null);
    },
    acceptProposal() {
      acceptedMediaId.current = mediaId;
    },
    getRecordFields(valueC) {
      const photoProposedC = response?.valueC ?? null;
      const isConfirmedUnchanged =
        acceptedMediaId.current === mediaId && valueC === photoProposedC;
      return {
        source: isConfirmedUnchanged ? 'photo' : 'manual',
        mediaId,
        photoProposedC,
      };
    },
  };
}
