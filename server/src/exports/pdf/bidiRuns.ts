import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT_PATTERN =
  /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

/** Consecutive characters of one embedding level, in logical order. An odd `level` is right-to-left. */
interface Run {
  startIndex: number;
  level: number;
  text: string;
}

export function hasRightToLeftScript(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

function splitByLevel(line: string, levels: Uint8Array): Run[] {
  const runs: Run[] = [];
  levels.forEach((level, index) => {
    const lastRun = runs.at(-1);
    if (lastRun?.level === level) {
      lastRun.text += line.charAt(index);
    } else {
      runs.push({ startIndex: index, level, text: line.charAt(index) });
    }
  });
  return runs;
}

/** fontkit infers direction from the script alone, which is wrong for a run of punctuation or of Arabic-Indic digits. */
function getDrawableText({ level, text }: Run): string {
  const isRightToLeft = level % 2 === 1;
  const characters = [...text].map(character =>
    isRightToLeft
      ? (bidi.getMirroredCharacter(character) ?? character)
      : character,
  );
  if (isRightToLeft !== hasRightToLeftScript(text)) {
    characters.reverse();
  }
  return characters.join('');
}

/** Splits `line` into the texts to draw from left to right: pdfkit does not implement the Unicode bidirectional algorithm. */
export function listVisualRuns(line: string): string[] {
  const embeddingLevels = bidi.getEmbeddingLevels(line, 'ltr');
  const visualOrder = bidi.getReorderedIndices(line, embeddingLevels);
  return splitByLevel(line, embeddingLevels.levels)
    .sort(
      (first, second) =>
        visualOrder.indexOf(first.startIndex) -
        visualOrder.indexOf(second.startIndex),
    )
    .map(getDrawableText);
}
