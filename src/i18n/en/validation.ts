import type { validationFr } from '../fr/validation';

export const validationEn: typeof validationFr = {
  required: 'This field is required.',
  choiceRequired: 'Choose one.',
  invalid: 'This value isn’t valid.',
  invalidEmail: 'Enter an e-mail like name@example.ca.',
  exactLength: 'Enter {{limit}} characters.',
  minLength: 'Enter at least {{limit}} characters.',
  maxLength: 'Enter at most {{limit}} characters.',
  minValue: 'The minimum is {{limit}}.',
  maxValue: 'The maximum is {{limit}}.',
  minDate: 'Choose {{date}} or later.',
  maxDate: 'Choose {{date}} or earlier.',
  notInteger: 'Enter a whole number.',
  temperature: {
    notNumeric: 'Enter a number, such as 3.5.',
    implausible: 'Value out of plausible range',
  },
};
