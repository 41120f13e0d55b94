/** The names of stored keys, shared by the app, the exports, e-mail and the public menu. */

import type { Labels } from '../locale';
import type { ApplianceType } from '../records/appliance';
import type { TaskFrequency } from '../records/cleaningTask';
import type { DeliveryStatus } from '../records/delivery';
import type { Allergen } from '../records/dish';
import type { MaintenanceKind } from '../records/maintenanceEvent';
import type { CorrectiveAction } from '../records/reading';

export const APPLIANCE_TYPE_LABELS: Labels<ApplianceType> = {
  fridge: { fr: 'Réfrigérateur', en: 'Fridge' },
  freezer: { fr: 'Congélateur', en: 'Freezer' },
  'hot-holding': { fr: 'Maintien au chaud', en: 'Hot-holding' },
  cooking: { fr: 'Cuisson', en: 'Cooking' },
  other: { fr: 'Autre', en: 'Other' },
};

export const CORRECTIVE_ACTION_LABELS: Labels<CorrectiveAction> = {
  doorClosed: {
    fr: 'Porte refermée, à revérifier',
    en: 'Door closed, will recheck',
  },
  thermostatAdjusted: { fr: 'Thermostat ajusté', en: 'Thermostat adjusted' },
  foodMoved: { fr: 'Aliments déplacés', en: 'Food moved' },
  foodDiscarded: { fr: 'Aliments jetés', en: 'Food discarded' },
  technicianCalled: { fr: 'Technicien appelé', en: 'Technician called' },
  reheated: { fr: 'Aliments réchauffés', en: 'Food reheated' },
  cookedLonger: { fr: 'Cuisson prolongée', en: 'Cooked longer' },
  other: { fr: 'Autre', en: 'Other' },
};

export const TASK_FREQUENCY_LABELS: Labels<TaskFrequency> = {
  daily: { fr: 'Chaque jour', en: 'Daily' },
  weekly: { fr: 'Chaque semaine', en: 'Weekly' },
  monthly: { fr: 'Chaque mois', en: 'Monthly' },
};

export const MAINTENANCE_KIND_LABELS: Labels<MaintenanceKind> = {
  scheduled: { fr: 'Entretien planifié', en: 'Maintenance scheduled' },
  done: { fr: 'Entretien effectué', en: 'Maintenance done' },
  outOfService: { fr: 'Mise hors service', en: 'Taken out of service' },
  inService: { fr: 'Remise en service', en: 'Back in service' },
};

export const DELIVERY_STATUS_LABELS: Labels<DeliveryStatus> = {
  accepted: { fr: 'Acceptée', en: 'Accepted' },
  refused: { fr: 'Refusée', en: 'Refused' },
};

export const ALLERGEN_LABELS: Labels<Allergen> = {
  peanuts: { fr: 'Arachides', en: 'Peanuts' },
  treeNuts: { fr: 'Noix', en: 'Tree nuts' },
  sesame: { fr: 'Sésame', en: 'Sesame' },
  milk: { fr: 'Lait', en: 'Milk' },
  eggs: { fr: 'Œufs', en: 'Eggs' },
  fish: { fr: 'Poissons', en: 'Fish' },
  crustaceans: { fr: 'Crustacés', en: 'Crustaceans' },
  molluscs: { fr: 'Mollusques', en: 'Molluscs' },
  soy: { fr: 'Soya', en: 'Soy' },
  wheat: { fr: 'Blé ou triticale', en: 'Wheat or triticale' },
  mustard: { fr: 'Moutarde', en: 'Mustard' },
  gluten: { fr: 'Gluten', en: 'Gluten' },
  sulphites: { fr: 'Sulfites', en: 'Sulphites' },
};
