import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { ApplianceHeading } from './ApplianceHeading';
import { CorrectiveActionSheet } from './CorrectiveActionSheet';
import { Keypad } from './Keypad';
import { NoteButton } from './NoteButton';
import { SuspectedInputQuestion } from './SuspectedInputQuestion';
import type { ReadingEntry } from './useReadingEntry';
import { ValueDisplay } from './ValueDisplay';

interface ReadingEntryViewProps {
  entry: ReadingEntry;
  /** A compact button between the note button and backspace. */
  extraAction?: ReactNode;
}

/** The value, keypad, note, question and corrective action of one reading. The parent supplies the save button. */
export function ReadingEntryView({
  entry,
  extraAction,
}: ReadingEntryViewProps): ReactElement {
  const { t } = useTranslation();
  const { appliance, form, step } = entry;

  return (
    <View style={styles.entry}>
      <ApplianceHeading appliance={appliance} />
      <ValueDisplay control={form.control} appliance={appliance} />
      {step.name === 'question' ? (
        <SuspectedInputQuestion
          valueC={step.valueC}
          suspectedError={step.suspectedError}
          onKeep={() => entry.keepValue(step.valueC)}
          onRetype={entry.retypeValue}
        />
      ) : (
        <>
          <View style={styles.actions}>
            <NoteButton control={form.control} />
            <View style={styles.extraAction}>{extraAction}</View>
            <Touchable
              aria-label={t('readings.keys.backspace')}
              onPress={() => entry.pressKey('backspace')}
              onLongPress={entry.retypeValue}
              style={styles.backspace}
            >
              <Icon name="backspace-outline" size={26} />
            </Touchable>
          </View>
          <Keypad onKeyPress={entry.pressKey} />
        </>
      )}
      {step.name === 'correctiveAction' && (
        <CorrectiveActionSheet entry={entry} valueC={step.valueC} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, gap: 6 },
  actions: { flexDirection: 'row', gap: 6 },
  extraAction: { flex: 1 },
  backspace: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.sm,
    backgroundColor: colors.divider,
  },
});
