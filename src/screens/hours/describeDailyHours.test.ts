import { getTranslator } from '../../i18n/instances';
import { describeDailyHours } from './describeDailyHours';

test.each([
  [null, 'Closed'],
  [{ opensAt: '00:00', closesAt: '00:00' }, 'Open 24 hours'],
  [{ opensAt: '11:00', closesAt: '22:00' }, '11:00 a.m. to 10:00 p.m.'],
  [{ opensAt: '11:00', closesAt: '00:00' }, '11:00 a.m. to midnight'],
  [
    { opensAt: '17:00', closesAt: '02:00' },
    '5:00 p.m. to 2:00 a.m. the next day',
  ],
])('%j reads "%s"', (hours, expectedText) => {
  const text = describeDailyHours(hours, 'en', getTranslator('en'));

  expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
});
