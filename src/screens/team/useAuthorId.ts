import { createContext, useContext } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsSharedDevice } from '../../store/selectIsSharedDevice';
import { selectUser } from '../../store/sessionSlice';

export const SelectedAuthorIdContext = createContext<string | null>(null);

/**
 * Returns the member that a new record names as its author: the signed-in user or, on a
 * shared device, the member selected in the enclosing `AuthorGate` (`null` outside one).
 */
export function useAuthorId(): string | null {
  const userId = useAppSelector(selectUser)?.id ?? null;
  const selectedAuthorId = useContext(SelectedAuthorIdContext);
  return useAppSelector(selectIsSharedDevice) ? selectedAuthorId : userId;
}
