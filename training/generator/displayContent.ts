import type { RowOpacities } from './layOutRow';
import type { Random } from './random';
import type { DisplayUnit } from './unitSign';

export interface DisplayContent extends RowOpacities {
  /** A number, a time or a word. `''` is a blank display, and `null` a scene with no display. */
  text: string | null;
  unit: DisplayUnit | null;
  /** By default the seed picks `lcd` or `led`. */
  technology?: 'lcd' | 'led' | 'unfiltered-led';
}

const WORDS = (
  'Lo Lo LO Hi HI Err Err Er dEF dEF dF dFr OFF OFF oFF On on LLL HHH LL.L HH.H EEE EE ' +
  '--- --- -- --.- ---- -Lo- -Hi- OL O.L SEt End dor door dA HA LA AH AL CAL Loc PoF Pon ' +
  'rEC OPn Hot CooL Hy LS US Pr no nuLL FAIL SUP CLn Sd'
).split(' ');

const CODE_PREFIXES = [
  'E',
  'E',
  'E',
  'E0',
  'E-',
  'Er',
  'Err',
  'P',
  'F',
  'A',
  'H',
  'L',
  'd',
  'CH',
  'AL',
  'Pr',
  't',
  'r',
  'C',
  'U',
];

export function pickTime(random: Random): string {
  return `${random.getInteger(0, 23)}:${String(random.getInteger(0, 59)).padStart(2, '0')}`;
}

/** Digits are close to uniform, so that the recognizer has no favourite temperature to fall back on. */
export function pickNumber(random: Random): string {
  const isNegative = random.getBoolean(0.36);
  const [min, max] = random.pickItem<[number, number]>([
    [0, 9],
    [0, 9],
    [0, 9],
    [10, 19],
    [10, 49],
    [10, 99],
    [10, 99],
    [10, 99],
    isNegative ? [10, 19] : [100, 199],
    isNegative ? [10, 29] : [100, 999],
  ]);
  const integerPart = String(random.getInteger(min, max)).padStart(
    random.getBoolean(0.06) ? random.getInteger(2, 3) : 1,
    '0',
  );
  const [first, second] = [random.getInteger(0, 9), random.getInteger(0, 9)];
  const suffixes = {
    none: '',
    oneDecimal: `.${first}`,
    twoDecimals: `.${first}${second}`,
    extraDigit: `${first}`,
    threeDecimals: `.${random.getInteger(100, 999)}`,
  };
  const suffix =
    suffixes[
      random.pickWeighted({
        none: 34,
        oneDecimal: 56,
        twoDecimals: 8,
        extraDigit: 2,
        threeDecimals: max < 10 ? 3 : 0,
      })
    ];
  return `${isNegative ? '-' : ''}${integerPart}${suffix}`;
}

function pickWord(random: Random): string {
  return random.getBoolean(0.55)
    ? random.pickItem(WORDS)
    : `${random.pickItem(CODE_PREFIXES)}${random.getInteger(0, random.pickItem([9, 9, 30]))}`;
}

function pickOpacity(random: Random): number {
  return random.getBoolean(0.09) ? random.getFloat(0.2, 0.7) : 1;
}

function pickTemperature(random: Random, min: number, max: number): string {
  return random.getFloat(min, max).toFixed(random.pickItem([0, 1, 1]));
}

function pickNoValueContent(random: Random): DisplayContent {
  const contents = {
    word: { text: pickWord(random), unit: null },
    time: { text: pickTime(random), unit: null },
    humidity: { text: pickTemperature(random, 10, 99), unit: '%' },
    blank: { text: '', unit: null },
    noDisplay: { text: null, unit: null },
  } as const;
  return contents[
    random.pickWeighted({
      word: 8,
      time: 1.5,
      humidity: 2.5,
      blank: 2.5,
      noDisplay: 3.5,
    })
  ];
}

function pickTrainingContent(random: Random): DisplayContent {
  if (random.getBoolean(0.18)) {
    return pickNoValueContent(random);
  }
  return {
    text: pickNumber(random),
    unit: random.pickItem(['C', 'C', 'F', null, null]),
    pointOpacity: pickOpacity(random),
    minusOpacity: pickOpacity(random),
  };
}

/** A temperature whose decimal point or minus sign is faint. */
function pickFaintContent(random: Random): DisplayContent {
  const unit = random.pickItem(['C', null] as const);
  const opacity = random.getFloat(0.22, 0.5);
  const max = random.pickItem([9, 9, 40]);
  return random.getBoolean(0.7)
    ? {
        text: random.getFloat(-max / 2, max).toFixed(1),
        unit,
        pointOpacity: opacity,
      }
    : { text: pickTemperature(random, -max, -1), unit, minusOpacity: opacity };
}

/** The mixes of displays that a labelled directory can hold. */
export const CONTENT_PICKERS = {
  training: pickTrainingContent,
  'unfiltered-led': random => ({
    ...pickTrainingContent(random),
    technology: 'unfiltered-led',
  }),
  positive: random => ({
    text: pickTemperature(random, 0, random.pickItem([9, 95])),
    unit: random.pickItem(['C', null]),
  }),
  negative: random => ({
    text: pickTemperature(random, -30, -1),
    unit: random.pickItem(['C', null]),
  }),
  fahrenheit: random => ({
    text: pickTemperature(random, -20, random.pickItem([45, 200])),
    unit: 'F',
  }),
  faint: pickFaintContent,
  'no-value': pickNoValueContent,
} satisfies Record<string, (random: Random) => DisplayContent>;
