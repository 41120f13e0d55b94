import { useRef, useState } from 'react';
import { getFailure, type Failure } from './failure';

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  run: (...args: Arguments) => Promise<void>;
  isPending: boolean;
  failure: Failure | null;
  clearFailure: () => void;
}

/** Tracks the pending and failure state of `action`, which usually unwraps a thunk. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // State updates only at the next render, which is too late for a double tap.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...args: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      setFailure(getFailure(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, failure, clearFailure: () => setFailure(null) };
}
