import { listSuggestions } from '@frimas/domain/menu/suggestions';
import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface SuggestionChipsProps {
  /** Values entered before, in order of preference. Repeats are allowed. */
  candidates: readonly string[];
  text: string;
  onSelect: (suggestion: string) => void;
}

/** Completions for the text field above it. */
export function SuggestionChips({
  candidates,
  text,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const suggestions = listSuggestions(candidates, text);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow isScrollable>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          role="button"
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
