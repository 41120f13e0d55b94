import { HISTORY_FLAG_LABELS, HISTORY_LABELS } from '../history/historyLabels';
import type { Labels } from '../locale';
import type { CellStatus } from './gridCell';

export const CELL_STATUS_LABELS: Labels<CellStatus> = {
  inRange: { fr: 'Dans les limites', en: 'In range' },
  outOfRange: HISTORY_FLAG_LABELS.outOfRange,
  done: HISTORY_LABELS.taskDone,
  noRecord: { fr: 'Aucune inscription', en: 'No record' },
  closed: { fr: 'Fermé', en: 'Closed' },
  outOfService: { fr: 'Hors service', en: 'Out of service' },
  notDue: { fr: 'Non requis', en: 'Not due' },
  inactive: { fr: 'Pas au registre', en: 'Not in the logbook' },
  future: { fr: 'À venir', en: 'Upcoming' },
};

export const INSPECTION_LABELS = {
  permitNumber: { fr: 'Numéro de permis', en: 'Permit number' },
  temperatures: { fr: 'Températures (°C)', en: 'Temperatures (°C)' },
  cleaningTasks: { fr: 'Nettoyage', en: 'Cleaning' },
  outOfRangeReadings: {
    fr: 'Relevés hors limites et mesures correctives',
    en: 'Out-of-range readings and corrective actions',
  },
  noOutOfRangeReading: {
    fr: 'Aucun relevé hors limites.',
    en: 'No reading was out of range.',
  },
  references: { fr: 'Références réglementaires', en: 'Regulatory references' },
  hasAmendment: {
    fr: 'Rectifié ou annulé',
    en: 'Amended or voided',
  },
  cellValueExplanation: {
    fr: 'Chaque case donne le relevé le moins favorable de la journée, selon les limites en vigueur ce jour-là.',
    en: 'Each cell gives the least favourable reading of the day, judged by the limits in force that day.',
  },
} satisfies Labels<string>;
