import type { referencesFr } from '../fr/references';

export const referencesEn: typeof referencesFr = {
  title: 'References',
  settingsDetail: 'What MAPAQ and the CFIA say',
  cookingNote:
    'A safe cooking temperature varies with the food. The owner can therefore change the suggested limit of 74\u00a0°C.',
  retentionNote: 'Frimas keeps your whole logbook, with no expiry date.',
  applicationSection: 'In Frimas',
};
