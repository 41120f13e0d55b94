import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/form/FormFields';
import { SuggestionChips } from '../../components/SuggestionChips';
import { spacing } from '../../theme/layout';
import type { DeliveryForm } from './deliveryFormSchema';

interface NameFieldProps {
  form: DeliveryForm;
  name: 'supplier' | `lines.${number}.product`;
  label: string;
  knownNames: string[];
  trailing?: ReactNode;
}

export function NameField({
  form: { control, setValue },
  name,
  knownNames,
  ...fieldProps
}: NameFieldProps): ReactElement {
  const text = useWatch({ control, name }) ?? '';

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        autoCorrect={false}
        {...fieldProps}
      />
      <SuggestionChips
        candidates={knownNames}
        text={text}
        onSelect={knownName =>
          setValue(name, knownName, { shouldDirty: true, shouldValidate: true })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
