import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface DiscardGuard {
  /** The confirmation dialog, which the screen renders. */
  discardDialog: ReactElement | null;
  /** Lets the next navigation leave without confirmation. Call it after a save. */
  allowExit: () => void;
  /** Goes back without confirmation, unless another screen has gained focus during the save. */
  closeScreen: () => void;
}

/** While `isDirty`, asks for confirmation before the back arrow, back button or swipe removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else if (data.action.type !== 'POP_TO') {
      // A tapped notification sends POP_TO, possibly over an open sheet, and iOS cannot present a second modal.
      setBlockedAction(data.action);
    }
  });

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  function closeScreen(): void {
    allowExit();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    discardDialog: blockedAction && (
      <DiscardChangesDialog
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowExit,
    closeScreen,
  };
}
