import { parseTemperature } from '@frimas/domain/readings/parseTemperature';
import { z } from 'zod';

/** Schemas that convert a text field's content to a number. Their messages are translation keys. */

/** Blank text becomes `null`. */
export const optionalTemperatureTextSchema = z
  .string()
  .transform((text, context) => {
    const { valueC, error } = parseTemperature(text);
    if (error !== null && error !== 'empty') {
      context.addIssue({
        code: 'custom',
        message: `validation.temperature.${error}`,
      });
    }
    return valueC;
  });

/** Blank text becomes `null`. Pipe it into the domain's field schema, which holds the limits. */
export const integerTextSchema = z
  .string()
  .trim()
  .refine(text => /^\d*$/.test(text), 'validation.notInteger')
  .transform(text => (text === '' ? null : Number(text)));
