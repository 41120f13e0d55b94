import type { CorrectableType } from '@frimas/domain/records/entities';
import type { LocalEntry } from '../../database/historyEntries';
import type { EntryContext } from './useEntryContext';

export interface EntryProps<Type extends CorrectableType = CorrectableType> {
  entry: LocalEntry<Type>;
  context: EntryContext;
}
