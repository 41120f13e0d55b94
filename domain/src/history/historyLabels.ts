import type { Labels } from '../locale';
import type { CorrectableType } from '../records/entities';
import type { HistoryFlag } from './historyEntry';

export const ENTRY_TYPE_LABELS: Labels<CorrectableType> = {
  reading: { fr: 'Relevé', en: 'Reading' },
  taskCompletion: { fr: 'Tâche', en: 'Task' },
  maintenanceEvent: { fr: 'Entretien', en: 'Maintenance' },
  delivery: { fr: 'Livraison', en: 'Delivery' },
};

export const HISTORY_FLAG_LABELS: Labels<HistoryFlag> = {
  outOfRange: { fr: 'Hors limites', en: 'Out of range' },
  edited: { fr: 'Modifié', en: 'Edited' },
  amended: { fr: 'Rectifié', en: 'Amended' },
  voided: { fr: 'Annulé', en: 'Voided' },
  clockSkew: { fr: 'Horloge décalée', en: 'Clock was off' },
};

export type CorrectionKind = 'edit' | 'amendment' | 'void';

export const CORRECTION_KIND_LABELS: Labels<CorrectionKind> = {
  edit: { fr: 'Modification', en: 'Edit' },
  amendment: { fr: 'Rectification', en: 'Amendment' },
  void: { fr: 'Annulation', en: 'Voided' },
};

export const HISTORY_LABELS = {
  taskDone: { fr: 'Tâche faite', en: 'Task done' },
  limits: { fr: 'Limites', en: 'Limits' },
  correctiveAction: { fr: 'Mesure corrective', en: 'Corrective action' },
  note: { fr: 'Note', en: 'Note' },
  description: { fr: 'Description', en: 'Description' },
  temperature: { fr: 'Température', en: 'Temperature' },
  product: { fr: 'Produit', en: 'Product' },
  lotOrOrigin: { fr: 'lot ou origine', en: 'lot or origin' },
  photo: { fr: 'Photo', en: 'Photo' },
  date: { fr: 'Date', en: 'Date' },
  reason: { fr: 'Motif', en: 'Reason' },
  firstValue: { fr: 'Valeur initiale', en: 'First value' },
  author: { fr: 'Par', en: 'By' },
  editedBy: { fr: 'Modifié par', en: 'Edited by' },
  submittedBy: { fr: 'Transmis par', en: 'Sent by' },
  createdAt: { fr: 'Saisi le', en: 'Entered on' },
  receivedAt: { fr: 'Reçu par le serveur', en: 'Received by the server' },
  currentName: { fr: 'maintenant', en: 'now' },
  unknownName: { fr: 'Inconnu', en: 'Unknown' },
} satisfies Labels<string>;
