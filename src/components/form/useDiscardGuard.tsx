import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../Dialog';

interface DiscardGuard {
  /** The confirmation dialog, which the screen renders. */
  discardDialog: ReactElement | null;
  /** Lets the next navigation leave without confirmation. Call it after a save. */
  allowExit: () => void;
}

/** While `isDirty`, asks for confirmation before the back arrow, back button or swipe removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    discardDialog: blockedAction && (
      <Dialog
        isDestructive
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discardChanges.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
