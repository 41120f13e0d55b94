import { MINUS_SIGN } from '@frimas/domain/format/temperature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { sizes } from '../theme/layout';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

const LEADING_MINUS_PATTERN = /^\s*[-\u2212]/;
const LEADING_PLUS_PATTERN = /^\s*\+?/;

export interface TemperatureFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

function toggleSign(text: string): string {
  return LEADING_MINUS_PATTERN.test(text)
    ? text.replace(LEADING_MINUS_PATTERN, '')
    : text.replace(LEADING_PLUS_PATTERN, MINUS_SIGN);
}

/** A °C text field with its own sign key, because the system's decimal pad has no minus. */
export function TemperatureField(props: TemperatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      unit="°C"
      leading={
        <Touchable
          aria-label={t('common.toggleSign', { label })}
          onPress={() => onChangeText(toggleSign(value))}
          style={styles.signKey}
        >
          <Text
            variant="bodyStrong"
            color="primaryDark"
            allowFontScaling={false}
          >
            +/{MINUS_SIGN}
          </Text>
        </Touchable>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  signKey: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.primaryTint,
  },
});
