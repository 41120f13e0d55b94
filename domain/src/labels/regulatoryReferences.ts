import type { Labels, Locale } from '../locale';

export const LOGBOOK_LABEL: Record<Locale, string> = {
  fr: 'Registre MAPAQ / ACIA',
  en: 'MAPAQ / CFIA logbook',
};

export const REGULATORY_REFERENCES: Labels<'fact' | 'source'>[] = [
  {
    fact: {
      fr: 'Les aliments se conservent à 4\u00a0°C ou moins s’ils sont réfrigérés, à −18\u00a0°C ou moins s’ils sont congelés, et à une température interne d’au moins 60\u00a0°C s’ils sont gardés chauds.',
      en: 'Food is kept at 4\u00a0°C or below when refrigerated, at −18\u00a0°C or below when frozen, and at an internal temperature of at least 60\u00a0°C when held hot.',
    },
    source: {
      fr: 'MAPAQ, Règlement sur les aliments, RLRQ c. P-29, r. 1, art. 1.4.1',
      en: 'MAPAQ, Regulation respecting food, CQLR c. P-29, r. 1, s. 1.4.1',
    },
  },
  {
    fact: {
      fr: 'Les registres d’achats se conservent au moins un an.',
      en: 'Purchase records must be kept for at least a year.',
    },
    source: {
      fr: 'MAPAQ, Règlement sur les aliments, RLRQ c. P-29, r. 1, art. 2.2.8',
      en: 'MAPAQ, Regulation respecting food, CQLR c. P-29, r. 1, s. 2.2.8',
    },
  },
  {
    fact: {
      fr: 'Les registres fédéraux de traçabilité visent la vente au détail, et non les repas servis au restaurant.',
      en: 'Federal traceability records cover food sold at retail, and not meals served in a restaurant.',
    },
    source: {
      fr: 'ACIA, Règlement sur la salubrité des aliments au Canada, art. 90',
      en: 'CFIA, Safe Food for Canadians Regulations, s. 90',
    },
  },
  {
    fact: {
      fr: 'Santé Canada établit la liste des allergènes prioritaires, et l’ACIA publie les rappels d’aliments.',
      en: 'Health Canada sets the list of priority allergens, and the CFIA publishes food recalls.',
    },
    source: { fr: 'Santé Canada et ACIA', en: 'Health Canada and CFIA' },
  },
];

export const REGULATORY_DISCLAIMER: Record<Locale, string> = {
  fr: 'Le MAPAQ recommande un registre quotidien des températures comme bonne pratique. Frimas n’est ni approuvé ni certifié par le MAPAQ ou l’ACIA.',
  en: 'A daily temperature log is a good practice that MAPAQ recommends. Frimas is neither approved nor certified by MAPAQ or the CFIA.',
};
