import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeIssue } from './describeIssue';

/**
 * `useForm` validated by `schema`, with translated field errors. `zodResolver`
 * is not used because it passes the schemas' technical messages to the user.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values);
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join('.')] ??= {
          type: issue.code,
          message: describeIssue(issue, t),
        };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    },
  });
}
