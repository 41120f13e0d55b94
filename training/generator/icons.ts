import {
  createBar,
  createOutline,
  createSquare,
  groupMarks,
  moveMark,
  padRectangle,
  type Mark,
} from './marks';
import { createText, pickFont, SYMBOL_FONT } from './printedText';
import type { Random } from './random';

const SYMBOLS = [...'❄❄❄❅❆✱✳✻☀☼☁⚠⚡☾♨✓▲▼◀▶△▽●○■↑↓↕↻☺☹♪✣✤☢⚙♦∿'];

const CAPTIONS = (
  'MAX MIN HOLD SET IN OUT AM PM ECO AUX SCAN AVG ALARM LOCK REC Set Cool Heat Work ' +
  'TEMP TEMPERATURE HUMIDITY Fridge Freezer Réfrigérateur Congélateur PV SV MODE ' +
  'ON/OFF HACCP DEF COMP FAN Power RESET CAL Thermometer Digital Waterproof CH1 T1 OUT2 ε0.95'
).split(' ');

/** Printed on housings, where they say nothing of the value or of its unit. */
const HOUSING_CAPTIONS = [
  '°C/°F',
  '°F/°C',
  'C/F',
  '-50~300°C',
  '-58°F to 572°F',
  'Hold 3 sec',
  '220V 10A',
  'IP65',
];

const CAPITALS = [...'ABCDEFGHIJKLMNPRSTUVWXYZ'];

function createFan(random: Random): Mark {
  const bladeCount = random.getInteger(3, 5);
  const bladeWidth = random.getFloat(0.09, 0.17);
  return {
    ...createSquare(0.5, 0.5, 1),
    draw(context) {
      for (let bladeIndex = 0; bladeIndex < bladeCount; bladeIndex++) {
        const angle = (2 * Math.PI * (bladeIndex + 0.4)) / bladeCount;
        context.beginPath();
        context.ellipse(
          0.5 + 0.28 * Math.cos(angle),
          0.5 + 0.28 * Math.sin(angle),
          0.23,
          bladeWidth,
          angle + 0.5,
          0,
          2 * Math.PI,
        );
        context.fill();
      }
    },
  };
}

function createBattery(random: Random): Mark {
  return groupMarks([
    createOutline({ x: 0, y: 0.1, width: 1.5, height: 0.8 }, 0.05, 0.12),
    createBar({ x: 1.5, y: 0.35, width: 0.2, height: 0.3 }),
    ...Array.from({ length: random.getInteger(0, 3) }, (_, index) =>
      createBar({ x: 0.16 + index * 0.42, y: 0.25, width: 0.34, height: 0.5 }),
    ),
  ]);
}

function createSignalBars(): Mark {
  return groupMarks(
    [0.25, 0.5, 0.75, 1].map(height =>
      createBar({ x: height - 0.25, y: 1 - height, width: 0.16, height }),
    ),
  );
}

function createDefrostIcon(): Mark {
  return groupMarks([
    moveMark(createText('❄', SYMBOL_FONT), 0.1, 0, 0.7),
    ...[0.15, 0.42, 0.7].map(x =>
      createBar({ x, y: 0.75, width: 0.15, height: 0.25 }, 0.08),
    ),
  ]);
}

/** Returns an icon, one unit high. */
export function createIcon(random: Random): Mark {
  const factories = {
    symbol: () => createText(random.pickItem(SYMBOLS), SYMBOL_FONT),
    lamp: () =>
      createBar(createSquare(0.3, 0.5, 0.55), random.pickItem([0, 0.3, 0.3])),
    fan: () => createFan(random),
    battery: () => createBattery(random),
    signal: createSignalBars,
    defrost: createDefrostIcon,
  };
  return factories[
    random.pickWeighted({
      symbol: 6,
      lamp: 2,
      fan: 2,
      battery: 1.2,
      signal: 0.5,
      defrost: 1,
    })
  ]();
}

/** Returns a word, sometimes boxed, one unit high. */
export function createCaption(random: Random): Mark {
  const text = createText(random.pickItem(CAPTIONS), pickFont(random));
  return random.getBoolean(0.15)
    ? groupMarks([text, createOutline(padRectangle(text, 0.25), 0.2, 0.1)])
    : text;
}

/** Returns a word, a rating or a model number, one unit high. */
export function createHousingCaption(random: Random): Mark {
  if (random.getBoolean(0.5)) {
    return createCaption(random);
  }
  const letters = Array.from({ length: random.getInteger(2, 4) }, () =>
    random.pickItem(CAPITALS),
  ).join('');
  const modelNumber = `${letters}${random.pickItem(['', '-', ' '])}${Math.round(random.getLogFloat(1, 9999))}`;
  return createText(
    random.getBoolean(0.6) ? modelNumber : random.pickItem(HOUSING_CAPTIONS),
    pickFont(random),
  );
}
