import type { Locale } from '@frimas/domain/locale';

const FRENCH_LABELS = {
  formatAlertHeading: (restaurantName: string, count: number): string =>
    `${restaurantName}\u00a0: ${count === 1 ? 'relevé' : `${count} relevés`} hors limites`,
  formatOverdueHeading: (restaurantName: string, count: number): string =>
    `${restaurantName}\u00a0: ${count} ${count === 1 ? 'élément' : 'éléments'} en retard`,
  formatOmittedCount: (count: number): string =>
    `Et ${count} de plus, à voir dans Frimas.`,
  safeRange: 'Limites\u00a0:',
  correctiveAction: 'Mesure corrective\u00a0:',
  kinds: {
    reading: 'Relevé\u00a0:',
    task: 'Nettoyage\u00a0:',
    maintenance: 'Entretien\u00a0:',
  },
  offlineNotice:
    'Ce qui a été inscrit sur un téléphone encore hors ligne n’est pas compté.',
  optOut: 'Pour ne plus recevoir ces courriels, ouvrez Réglages, puis Rappels.',
};

export const MAIL_LABELS: Record<Locale, typeof FRENCH_LABELS> = {
  fr: FRENCH_LABELS,
  en: {
    formatAlertHeading: (restaurantName, count) =>
      `${restaurantName}: ${count === 1 ? 'reading' : `${count} readings`} out of range`,
    formatOverdueHeading: (restaurantName, count) =>
      `${restaurantName}: ${count} overdue ${count === 1 ? 'item' : 'items'}`,
    formatOmittedCount: count => `And ${count} more, listed in Frimas.`,
    safeRange: 'Safe range:',
    correctiveAction: 'Corrective action:',
    kinds: {
      reading: 'Reading:',
      task: 'Cleaning:',
      maintenance: 'Maintenance:',
    },
    offlineNotice:
      'Anything logged on a phone that is still offline is not counted.',
    optOut: 'To stop these e-mails, open Settings, then Reminders.',
  },
};
