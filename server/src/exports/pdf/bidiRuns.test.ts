import { listVisualRuns } from './bidiRuns';

const FIRST_NAME = '\u0644\u064a\u0644\u0649';
const LAST_NAME = '\u062d\u062f\u0627\u062f';

test('a right-to-left name of two words is one run', () => {
  expect(listVisualRuns(`By: ${FIRST_NAME} ${LAST_NAME}`)).toEqual([
    'By: ',
    `${FIRST_NAME} ${LAST_NAME}`,
  ]);
});

test('right-to-left words around a number are drawn last word first', () => {
  expect(listVisualRuns(`${FIRST_NAME} 18 ${LAST_NAME}`)).toEqual([
    ` ${LAST_NAME}`,
    '18',
    `${FIRST_NAME} `,
  ]);
});

test('brackets in a right-to-left run are mirrored', () => {
  expect(listVisualRuns(`${FIRST_NAME} (${LAST_NAME})`)).toEqual([
    `${FIRST_NAME} )${LAST_NAME}(`,
  ]);
});

test('Arabic-Indic digits are reversed, since fontkit reverses them again', () => {
  expect(listVisualRuns('\u0661\u0668')).toEqual(['\u0668\u0661']);
});
