import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DefaultHeaderActionContext } from '../../components/DefaultHeaderActionContext';
import { useServices } from '../../context/ServicesContext';
import type { AuthorParams } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsSharedDevice } from '../../store/selectIsSharedDevice';
import { AuthorButton } from './AuthorButton';
import { AuthorPicker } from './AuthorPicker';
import { SelectedAuthorIdContext } from './useAuthorId';

/** A form left open for this long may be resumed by someone else. */
const AUTHOR_TIMEOUT_MS = 15 * 60 * 1000;

interface AuthorGateProps {
  children: ReactElement;
}

function SharedDeviceGate({ children }: AuthorGateProps): ReactElement {
  const { clock } = useServices();
  const { params } =
    useRoute<RouteProp<Record<string, AuthorParams | undefined>>>();
  const [authorId, setAuthorId] = useState(params?.authorId ?? null);
  const [isSelecting, setIsSelecting] = useState(authorId === null);

  // "Save and next" changes `params`, which restarts the timeout.
  useEffect(() => {
    if (isSelecting) {
      Keyboard.dismiss();
      return undefined;
    }
    return clock.setTimer(() => setIsSelecting(true), AUTHOR_TIMEOUT_MS);
  }, [clock, params, isSelecting]);

  function selectAuthor(memberId: string): void {
    setAuthorId(memberId);
    setIsSelecting(false);
  }

  return (
    <>
      {authorId !== null && (
        // The form stays mounted under the picker, so that it keeps its input.
        <View aria-hidden={isSelecting} style={styles.form}>
          <SelectedAuthorIdContext value={authorId}>
            <DefaultHeaderActionContext
              value={
                <AuthorButton
                  authorId={authorId}
                  onPress={() => setIsSelecting(true)}
                />
              }
            >
              {children}
            </DefaultHeaderActionContext>
          </SelectedAuthorIdContext>
        </View>
      )}
      {isSelecting && (
        <View style={StyleSheet.absoluteFill}>
          <AuthorPicker selectedId={authorId} onSelect={selectAuthor} />
        </View>
      )}
    </>
  );
}

/** On a shared device, asks who is logging before it shows `children`. The selection lasts until the route closes. */
export function AuthorGate({ children }: AuthorGateProps): ReactElement {
  const isSharedDevice = useAppSelector(selectIsSharedDevice);
  return isSharedDevice ? (
    <SharedDeviceGate>{children}</SharedDeviceGate>
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
