const BLANK = '_';
const BEAM_WIDTH = 24;
const MIN_CHARACTER_PROBABILITY = 1e-4;

interface Hypothesis {
  text: string;
  /** The previous column's character, which may be the blank. */
  lastCharacter: string;
  probability: number;
}

/**
 * Returns the probability of each likely text, summed over its alignments (CTC prefix beam search).
 * `columns` holds, from left to right, a log probability for each character of `alphabet`.
 */
export function decodeCtc(
  columns: number[][],
  alphabet: string,
): Map<string, number> {
  let beam: Hypothesis[] = [{ text: '', lastCharacter: BLANK, probability: 1 }];
  for (const column of columns) {
    const hypotheses = new Map<string, Hypothesis>();
    for (const [index, logProbability] of column.entries()) {
      const character = alphabet.charAt(index);
      const characterProbability = Math.exp(logProbability);
      if (characterProbability < MIN_CHARACTER_PROBABILITY) {
        continue;
      }
      for (const previous of beam) {
        const isNewCharacter =
          character !== BLANK && character !== previous.lastCharacter;
        const text = isNewCharacter ? previous.text + character : previous.text;
        const key = text + character;
        const probability =
          (hypotheses.get(key)?.probability ?? 0) +
          previous.probability * characterProbability;
        hypotheses.set(key, { text, lastCharacter: character, probability });
      }
    }
    beam = [...hypotheses.values()]
      .sort((first, second) => second.probability - first.probability)
      .slice(0, BEAM_WIDTH);
  }

  const probabilities = new Map<string, number>();
  for (const { text, probability } of beam) {
    probabilities.set(text, (probabilities.get(text) ?? 0) + probability);
  }
  return probabilities;
}
