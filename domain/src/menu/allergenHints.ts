import { foldText } from '../format/foldText';
import { ALLERGENS, type Allergen, type Dish } from '../records/dish';
import { normalizeAllergens } from './allergens';
import {
  ABSENCE_CLAIMS,
  ALLERGEN_BY_LEADING_WORD,
  DERIVED_PRODUCTS,
  NEUTRAL_TERMS,
  TERMS_BY_ALLERGEN,
} from './allergenTerms';

interface AllergenHint {
  allergen: Allergen;
  /** The names that suggest `allergen`. */
  names: string[];
}

/** Separates the foods of a name such as "Pain sans gluten, sauce soya". */
const FOOD_SEPARATOR_PATTERN =
  /[,;./+&\n]|\s(?:et|avec|ou|and|with|or)\s|\b(?:contient|contenir|contains?)\b/i;

const NEGATIONS = ['non', 'pas', 'not'];

/** Returns folded words without their plural ending. The elided `d'` becomes `de`. */
function splitWords(text: string): string[] {
  const words = foldText(text).match(/[a-z]+/g) ?? [];
  return words.map(word => (word === 'd' ? 'de' : word.replace(/[sx]$/, '')));
}

function parseTerms(termList: string): string[] {
  return termList.split(',').map(term => splitWords(term).join(' '));
}

function buildTermIndex(): Map<string, Allergen[]> {
  const index = new Map<string, Allergen[]>(
    parseTerms(NEUTRAL_TERMS).map(term => [term, []]),
  );
  for (const allergen of ALLERGENS) {
    for (const term of parseTerms(TERMS_BY_ALLERGEN[allergen])) {
      index.set(term, [...(index.get(term) ?? []), allergen]);
    }
  }
  for (const { pattern, products, sources } of DERIVED_PRODUCTS) {
    const sourceTerms = parseTerms(sources);
    for (const product of parseTerms(products)) {
      for (const source of sourceTerms) {
        const term = pattern
          .replace('{product}', product)
          .replace('{source}', source);
        index.set(term, index.get(term) ?? index.get(source) ?? []);
      }
    }
  }
  return index;
}

const ALLERGENS_BY_TERM = buildTermIndex();

/** Scans `words` from the left, consuming the longest term at each position. */
function matchTerms(words: string[]): Allergen[] {
  if (words.length === 0) {
    return [];
  }
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const allergens = ALLERGENS_BY_TERM.get(
      words.slice(0, wordCount).join(' '),
    );
    if (allergens) {
      return [...allergens, ...matchTerms(words.slice(wordCount))];
    }
  }
  return matchTerms(words.slice(1));
}

function listAllergensClaimedAbsent(words: string[]): Allergen[] {
  const paddedText = ` ${words.join(' ')} `;
  const isClaimed = (term: string): boolean =>
    paddedText.includes(` ${term} `) &&
    !NEGATIONS.some(negation => paddedText.includes(` ${negation} ${term} `));
  return ABSENCE_CLAIMS.filter(claim =>
    parseTerms(claim.terms).some(isClaimed),
  ).flatMap(claim => claim.allergens);
}

/** Lists the allergens that a food's name suggests. An empty result says nothing about the food. */
export function listSuggestedAllergens(name: string): Allergen[] {
  const suggested = name.split(FOOD_SEPARATOR_PATTERN).flatMap(food => {
    const words = splitWords(food);
    const claimedAbsent = listAllergensClaimedAbsent(words);
    const leading = ALLERGEN_BY_LEADING_WORD.get(words[0] ?? '') ?? [];
    return matchTerms(words)
      .concat(leading)
      .filter(allergen => !claimedAbsent.includes(allergen));
  });
  return ALLERGENS.filter(allergen => suggested.includes(allergen));
}

/** Lists each undeclared allergen that an ingredient's name, the name of `dish` or a part of its description suggests. */
export function listAllergenHints(
  dish: Pick<Dish, 'name' | 'description' | 'ingredients' | 'allergens'>,
): AllergenHint[] {
  const declared = normalizeAllergens(dish.allergens);
  const names = [
    ...[...dish.ingredients, dish].map(({ name }) => name),
    ...dish.description.split(FOOD_SEPARATOR_PATTERN).map(food => food.trim()),
  ];
  const suggestions = [...new Set(names)].map(name => ({
    name,
    allergens: listSuggestedAllergens(name),
  }));
  return ALLERGENS.filter(allergen => !declared.includes(allergen))
    .map(allergen => ({
      allergen,
      names: suggestions
        .filter(({ allergens }) => allergens.includes(allergen))
        .map(({ name }) => name),
    }))
    .filter(hint => hint.names.length > 0);
}
