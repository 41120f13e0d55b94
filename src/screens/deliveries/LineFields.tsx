import { MAX_DELIVERY_LINE_COUNT } from '@frimas/domain/limits';
import { BLANK_DELIVERY_LINE } from '@frimas/domain/records/delivery';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField } from '../../components/form/FormFields';
import { IconButton } from '../../components/IconButton';
import type { DeliverySuggestions } from '../../database/deliverySuggestions';
import type { DeliveryForm } from './deliveryFormSchema';
import { NameField } from './NameField';

interface LineFieldsProps {
  form: DeliveryForm;
  suggestions: DeliverySuggestions | undefined;
}

/** Lists the products of `supplier` before the others. */
function listKnownProducts(
  { suppliedProducts, products }: DeliverySuggestions,
  supplier: string,
): string[] {
  const usualProducts =
    suppliedProducts.find(group => group.supplier === supplier.trim())
      ?.products ?? [];
  return [...usualProducts, ...products];
}

export function LineFields({
  form,
  suggestions,
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const supplier = useWatch({ control, name: 'supplier' });
  const knownProducts = suggestions
    ? listKnownProducts(suggestions, supplier)
    : [];

  function addLine(): void {
    append(BLANK_DELIVERY_LINE);
    // With a line, the photo is no longer required.
    form.clearErrors('mediaId');
  }

  return (
    <Field
      label={t('deliveries.lines.title')}
      isOptional
      hint={fields.length === 0 ? t('deliveries.lines.hint') : undefined}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <NameField
            form={form}
            name={`lines.${index}.product`}
            label={t('deliveries.lines.product', { number: index + 1 })}
            knownNames={knownProducts}
            trailing={
              <IconButton
                icon="trash-outline"
                color="textSecondary"
                label={t('deliveries.lines.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
          <FieldRow>
            <FormTextField
              control={control}
              name={`lines.${index}.lotOrOrigin`}
              label={t('deliveries.lines.lotOrOrigin')}
              autoCorrect={false}
            />
            <FormTextField
              control={control}
              name={`lines.${index}.quantity`}
              label={t('deliveries.lines.quantity')}
              autoCapitalize="none"
            />
          </FieldRow>
        </Card>
      ))}
      {fields.length < MAX_DELIVERY_LINE_COUNT && (
        <Button
          isCompact
          variant="neutral"
          icon="add"
          label={t('deliveries.lines.add')}
          onPress={addLine}
        />
      )}
    </Field>
  );
}
