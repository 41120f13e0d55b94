import { getTableCardName } from './tableCardName';

test.each([
  ['L’Œuf d’or', 'L’Œuf d’or', ''],
  ['Pho\u031b\u0309 Nguyễn', 'Phở Nguyễn', ''],
  ['Ταβέρνα Milos', 'Ταβέρνα Milos', ''],
  ['Le 金龍 Dragon', 'Le Dragon', '金龍'],
  ['Tacos🌮Luis', 'Tacos Luis', '🌮'],
])('%s prints as %j, omitting %j', (name, printedText, omittedText) => {
  expect(getTableCardName(name)).toEqual({ printedText, omittedText });
});
