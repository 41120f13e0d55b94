import { formatDate, formatDateTime } from '@frimas/domain/format/dateTime';
import { ALLERGEN_LABELS } from '@frimas/domain/labels/recordLabels';
import type { Locale } from '@frimas/domain/locale';
import { normalizeAllergens } from '@frimas/domain/menu/allergens';
import { translateDish } from '@frimas/domain/menu/translateDish';
import { ALLERGENS, type Allergen } from '@frimas/domain/records/dish';
import { Eta } from 'eta';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MENU_LABELS } from './menuLabels';
import type { PublicMenu } from './publicMenu';

const TEMPLATE_DIRECTORY = path.join(__dirname, 'templates');

/** A checked allergen sets the custom properties by which `menu.css` marks a dish and its label. */
function createMatchRules(allergen: Allergen): string {
  const checkedSelector = `main:has(#${allergen}:checked)`;
  return `
${checkedSelector} .dish.${allergen} { --match-display: flex; --dish-outline: var(--danger); }
${checkedSelector} .allergen.${allergen} { --label-background: var(--danger); --label-color: var(--surface); --label-icon-display: block; }`;
}

const STYLE_SHEET =
  readFileSync(path.join(TEMPLATE_DIRECTORY, 'menu.css'), 'utf8')
    // A browser hashes the style sheet after converting CRLF, which a Windows checkout may contain.
    .replaceAll('\r\n', '\n') + ALLERGENS.map(createMatchRules).join('');

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE_SHEET).digest('base64')}'`,
  // The empty `data:` icon prevents a request for /favicon.ico.
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const templates = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });

export function renderMenuPage(menu: PublicMenu, locale: Locale): string {
  const labels = MENU_LABELS[locale];
  return templates.render('menu', {
    locale,
    otherLocale: locale === 'fr' ? 'en' : 'fr',
    title: `${menu.restaurantName} – ${labels.title}`,
    styleSheet: STYLE_SHEET,
    labels,
    restaurantName: menu.restaurantName,
    updatedAt: formatDateTime(menu.updatedAtMs, menu.timezone, locale, 'long'),
    allergens: ALLERGENS,
    getAllergenLabel: (allergen: Allergen) => ALLERGEN_LABELS[allergen][locale],
    dishes: menu.dishes.map(dish => ({
      ...translateDish(dish, locale),
      allergens: normalizeAllergens(dish.allergens),
      ingredients: dish.ingredients.map(ingredient => ({
        ...ingredient,
        receivedOn:
          ingredient.receivedOn && formatDate(ingredient.receivedOn, locale),
      })),
    })),
  });
}

export function renderUnavailablePage(): string {
  const { fr, en } = MENU_LABELS;
  return templates.render('unavailable', {
    locale: 'fr',
    title: `${fr.unavailableTitle} – ${en.unavailableTitle}`,
    styleSheet: STYLE_SHEET,
    fr,
    en,
  });
}
