import { DECIMAL_MARKS, MINUS_SIGN } from '@frimas/domain/format/temperature';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes } from '../../theme/layout';
import type { KeypadKey } from './keypadInput';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;
const KEY_GAP = 6;

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
}

function KeypadGrid({ onKeyPress }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  function renderKey(
    key: KeypadKey,
    symbol: string = key,
    label: string = key,
  ): ReactNode {
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={label}
        // The gaps belong to the adjacent keys, so that no tap is lost between them.
        hitSlop={KEY_GAP / 2}
        onPress={() => onKeyPress(key)}
        style={({ pressed }) => [styles.key, pressed && styles.pressedKey]}
      >
        <Text variant="display" maxFontSizeMultiplier={1.3}>
          {symbol}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(digit => renderKey(digit))}
        </View>
      ))}
      <View style={styles.row}>
        {renderKey('minus', MINUS_SIGN, t('readings.keys.minus'))}
        {renderKey('0')}
        {renderKey(
          'decimal',
          DECIMAL_MARKS[locale],
          t('readings.keys.decimal'),
        )}
      </View>
    </View>
  );
}

export const Keypad = memo(KeypadGrid);

const styles = StyleSheet.create({
  keypad: { flexGrow: 3, maxHeight: 340, gap: KEY_GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // `hitSlop` adds the gap back to the touch target.
    minHeight: sizes.touchTarget - KEY_GAP,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  pressedKey: {
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
});
