import {
  formatTemperature,
  localizeNumber,
} from '@frimas/domain/format/temperature';
import { convertFahrenheitToCelsius } from '@frimas/domain/readings/fahrenheit';
import type { SuspectedInputError } from '@frimas/domain/readings/suspectedInput';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/layout';

interface SuspectedInputQuestionProps {
  valueC: number;
  suspectedError: SuspectedInputError;
  onKeep: () => void;
  onRetype: () => void;
}

/** Both answers have the same style, because the typed value may be the true one. */
export function SuspectedInputQuestion({
  valueC,
  suspectedError,
  onKeep,
  onRetype,
}: SuspectedInputQuestionProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = t(`readings.question.${suspectedError}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.question}>
      <IconTile icon="help" />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`readings.question.${suspectedError}.message`, {
          value: localizeNumber(String(valueC), locale),
          converted: formatTemperature(
            convertFahrenheitToCelsius(valueC),
            locale,
          ),
        })}
      </Text>
      <View style={styles.answers}>
        <Button
          label={t('readings.question.retype')}
          variant="secondary"
          onPress={onRetype}
          style={styles.answer}
        />
        <Button
          label={t('readings.question.keep')}
          variant="secondary"
          onPress={onKeep}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  answers: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  answer: { flex: 1 },
});
