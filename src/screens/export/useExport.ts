import type { ExportFormat, ExportRequest } from '@frimas/domain/api/exports';
import { useEffect, useRef, useState } from 'react';
import { downloadExport, prepareExport } from '../../store/exportActions';
import { getFailure, type Failure } from '../../store/failure';
import { useAppDispatch } from '../../store/hooks';
import { useOpenExport } from './useOpenExport';

export type ExportStep =
  | { name: 'idle'; failure?: Failure }
  | { name: 'syncing' }
  | { name: 'confirmation'; unsentCount: number }
  | { name: 'downloading'; receivedByteCount: number };

interface ExportFlow {
  step: ExportStep;
  /** Stops at `confirmation` when the range has more unsent records than `acceptedUnsentCount`. */
  startExport: (acceptedUnsentCount: number) => Promise<void>;
  cancelExport: () => void;
}

export function useExport(
  request: ExportRequest,
  format: ExportFormat,
): ExportFlow {
  const dispatch = useAppDispatch();
  const openExport = useOpenExport();
  const [step, setStep] = useState<ExportStep>({ name: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function cancelExport(): void {
    abortController.current?.abort();
    setStep({ name: 'idle' });
  }

  async function runExport(
    acceptedUnsentCount: number,
    signal: AbortSignal,
  ): Promise<void> {
    setStep({ name: 'syncing' });
    const unsentCount = await dispatch(prepareExport(request)).unwrap();
    if (signal.aborted) {
      return;
    }
    if (unsentCount > acceptedUnsentCount) {
      setStep({ name: 'confirmation', unsentCount });
      return;
    }

    function onProgress(receivedByteCount: number): void {
      // axios throttles progress events, so one can arrive after the download has ended.
      setStep(current =>
        current.name === 'downloading'
          ? { ...current, receivedByteCount }
          : current,
      );
    }
    setStep({ name: 'downloading', receivedByteCount: 0 });
    const file = await dispatch(
      downloadExport({ request, format, unsentCount, signal, onProgress }),
    ).unwrap();
    if (signal.aborted) {
      return;
    }
    setStep({ name: 'idle' });
    openExport(file);
  }

  async function startExport(acceptedUnsentCount: number): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      await runExport(acceptedUnsentCount, signal);
    } catch (error) {
      if (!signal.aborted) {
        setStep({ name: 'idle', failure: getFailure(error) });
      }
    }
  }

  return { step, startExport, cancelExport };
}
