import { SIGN_IN_CODE_LENGTH } from '@frimas/domain/api/auth';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

const SHAKE_OFFSETS_PX = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  useEffect(() => {
    if (isInvalid) {
      const steps = SHAKE_OFFSETS_PX.map(offset =>
        withTiming(offset, { duration: SHAKE_STEP_MS }),
      );
      offsetX.set(withSequence(...steps));
    }
  }, [isInvalid, offsetX]);

  return (
    <View style={styles.container}>
      <Animated.View aria-hidden style={[styles.boxes, shakeStyle]}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Animated.View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        // `maxLength` would truncate a pasted "123 456" before its space is removed.
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 400 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  activeBox: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidBox: {
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
