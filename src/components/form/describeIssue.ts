import type { ParseKeys, TFunction } from 'i18next';
import type { z } from 'zod';

function describeLimitIssue(
  issue: z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig,
  t: TFunction,
): string {
  const isTooSmall = issue.code === 'too_small';
  const limit = Number(isTooSmall ? issue.minimum : issue.maximum);
  if (issue.origin !== 'string') {
    return t(isTooSmall ? 'validation.minValue' : 'validation.maxValue', {
      limit,
    });
  }
  if (issue.exact) {
    return t('validation.exactLength', { limit });
  }
  if (isTooSmall && limit === 1) {
    return t('validation.required');
  }
  return t(isTooSmall ? 'validation.minLength' : 'validation.maxLength', {
    limit,
  });
}

/** Returns the user-facing text of `issue`. A `custom` issue's message is used only if it is a translation key. */
export function describeIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  switch (issue.code) {
    case 'invalid_type':
      return t('validation.required');
    case 'invalid_value':
      return t('validation.choiceRequired');
    case 'too_small':
    case 'too_big':
      return describeLimitIssue(issue, t);
    case 'invalid_format':
      return t(
        issue.format === 'email'
          ? 'validation.invalidEmail'
          : 'validation.invalid',
      );
    case 'custom':
      return t(issue.message as ParseKeys, {
        defaultValue: t('validation.invalid'),
        replace: issue.params,
      });
    default:
      return t('validation.invalid');
  }
}
