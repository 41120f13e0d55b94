import type { Labels, Locale } from '@frimas/domain/locale';

export const EXPORT_LABELS = {
  period: { fr: 'Période', en: 'Period' },
  from: { fr: 'Du', en: 'From' },
  to: { fr: 'au', en: 'to' },
  timezone: { fr: 'Fuseau horaire', en: 'Time zone' },
  exportedAt: { fr: 'Exporté le', en: 'Exported on' },
  page: { fr: 'Page', en: 'Page' },
  continued: { fr: 'suite', en: 'continued' },
  readingCount: { fr: 'Relevés', en: 'Readings' },
  completionCount: { fr: 'Tâches faites', en: 'Tasks done' },
  allRecords: { fr: 'Toutes les inscriptions', en: 'All records' },
  noRecords: {
    fr: 'Aucune inscription pour cette période.',
    en: 'No records in this period.',
  },
  endOfLogbook: { fr: 'Fin du registre', en: 'End of logbook' },
  recordCount: { fr: 'Inscriptions', en: 'Records' },
  pageCount: { fr: 'Pages', en: 'Pages' },
  time: { fr: 'Heure', en: 'Time' },
  type: { fr: 'Type', en: 'Type' },
  name: { fr: 'Nom', en: 'Name' },
  appliance: { fr: 'Appareil', en: 'Appliance' },
  subject: {
    fr: 'Appareil, tâche ou fournisseur',
    en: 'Appliance, task or supplier',
  },
  result: { fr: 'Résultat', en: 'Result' },
  details: { fr: 'Détails', en: 'Details' },
  hasPhoto: {
    fr: 'Photo conservée dans l’application',
    en: 'Photo kept in the app',
  },
  temperatureC: { fr: 'Température (°C)', en: 'Temperature (°C)' },
  minC: { fr: 'Minimum (°C)', en: 'Minimum (°C)' },
  maxC: { fr: 'Maximum (°C)', en: 'Maximum (°C)' },
  products: { fr: 'Produits', en: 'Products' },
  correction: { fr: 'Correction', en: 'Correction' },
  isCurrent: { fr: 'Valeur en vigueur', en: 'Current value' },
  id: { fr: 'Identifiant', en: 'ID' },
  amendsId: { fr: 'Identifiant de l’original', en: 'ID of the original' },
  yes: { fr: 'Oui', en: 'Yes' },
  no: { fr: 'Non', en: 'No' },
} satisfies Labels<string>;

const COLONS: Record<Locale, string> = { fr: '\u00a0:', en: ':' };

export function formatLabelledValue(
  label: string,
  value: string | number,
  locale: Locale,
): string {
  return `${label}${COLONS[locale]} ${value}`;
}
