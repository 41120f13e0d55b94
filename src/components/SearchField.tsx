import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label })}
            color="controlOutline"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
