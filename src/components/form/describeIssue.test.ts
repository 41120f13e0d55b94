import { emailSchema } from '@frimas/domain/api/auth';
import { inviteCodeSchema } from '@frimas/domain/api/restaurants';
import { applianceSchema } from '@frimas/domain/records/appliance';
import { nameSchema } from '@frimas/domain/records/fields';
import { getTranslator } from '../../i18n/instances';
import { describeIssue } from './describeIssue';
import {
  integerTextSchema,
  optionalTemperatureTextSchema,
} from './textSchemas';

const SCHEMAS = {
  name: nameSchema,
  email: emailSchema,
  inviteCode: inviteCodeSchema,
  interval: integerTextSchema.pipe(applianceSchema.shape.readingEveryHours),
  temperature: optionalTemperatureTextSchema,
};

test.each([
  ['name', '  ', 'This field is required.'],
  ['name', 'x'.repeat(101), 'Enter at most 100 characters.'],
  ['name', 'a\u0000b', 'This value isn’t valid.'],
  ['email', 'marie@', 'Enter an e-mail like name@example.ca.'],
  ['inviteCode', 'ABC', 'Enter 8 characters.'],
  ['interval', '', 'This field is required.'],
  ['interval', '0', 'The minimum is 1.'],
  ['interval', '25', 'The maximum is 24.'],
  ['interval', '1,5', 'Enter a whole number.'],
  ['temperature', '1e2', 'Enter a number, such as 3.5.'],
  ['temperature', '301', 'Value out of plausible range'],
] as const)('%s %j gives the error "%s"', (schemaName, text, expected) => {
  const [issue] = SCHEMAS[schemaName].safeParse(text).error!.issues;

  expect(describeIssue(issue, getTranslator('en'))).toBe(expected);
});
