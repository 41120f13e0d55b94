import { accountEn } from './en/account';
import { applianceDetailEn } from './en/applianceDetail';
import { authEn } from './en/auth';
import { commonEn } from './en/common';
import { deliveriesEn } from './en/deliveries';
import { recallEn } from './en/recall';
import { errorsEn } from './en/errors';
import { inspectionEn } from './en/inspection';
import { correctionsEn } from './en/corrections';
import { historyEn } from './en/history';
import { exportEn } from './en/export';
import { hoursEn } from './en/hours';
import { maintenanceEn } from './en/maintenance';
import { referencesEn } from './en/references';
import { remindersEn } from './en/reminders';
import { photoEn } from './en/photo';
import { menuEn } from './en/menu';
import { settingsEn } from './en/settings';
import { syncEn } from './en/sync';
import { appliancesEn } from './en/appliances';
import { readingsEn } from './en/readings';
import { tasksEn } from './en/tasks';
import { teamEn } from './en/team';
import { todayEn } from './en/today';
import { validationEn } from './en/validation';
import { accountFr } from './fr/account';
import { applianceDetailFr } from './fr/applianceDetail';
import { authFr } from './fr/auth';
import { commonFr } from './fr/common';
import { deliveriesFr } from './fr/deliveries';
import { recallFr } from './fr/recall';
import { errorsFr } from './fr/errors';
import { inspectionFr } from './fr/inspection';
import { correctionsFr } from './fr/corrections';
import { historyFr } from './fr/history';
import { exportFr } from './fr/export';
import { hoursFr } from './fr/hours';
import { maintenanceFr } from './fr/maintenance';
import { referencesFr } from './fr/references';
import { remindersFr } from './fr/reminders';
import { photoFr } from './fr/photo';
import { menuFr } from './fr/menu';
import { settingsFr } from './fr/settings';
import { syncFr } from './fr/sync';
import { appliancesFr } from './fr/appliances';
import { readingsFr } from './fr/readings';
import { tasksFr } from './fr/tasks';
import { teamFr } from './fr/team';
import { todayFr } from './fr/today';
import { validationFr } from './fr/validation';

export const frenchCatalog = {
  account: accountFr,
  auth: authFr,
  common: commonFr,
  deliveries: deliveriesFr,
  recall: recallFr,
  errors: errorsFr,
  inspection: inspectionFr,
  corrections: correctionsFr,
  history: historyFr,
  export: exportFr,
  reminders: remindersFr,
  photo: photoFr,
  menu: menuFr,
  settings: settingsFr,
  sync: syncFr,
  appliances: appliancesFr,
  readings: readingsFr,
  applianceDetail: applianceDetailFr,
  hours: hoursFr,
  maintenance: maintenanceFr,
  references: referencesFr,
  tasks: tasksFr,
  team: teamFr,
  today: todayFr,
  validation: validationFr,
};

export const englishCatalog: typeof frenchCatalog = {
  account: accountEn,
  auth: authEn,
  common: commonEn,
  deliveries: deliveriesEn,
  recall: recallEn,
  errors: errorsEn,
  inspection: inspectionEn,
  corrections: correctionsEn,
  history: historyEn,
  export: exportEn,
  reminders: remindersEn,
  photo: photoEn,
  menu: menuEn,
  settings: settingsEn,
  sync: syncEn,
  appliances: appliancesEn,
  readings: readingsEn,
  applianceDetail: applianceDetailEn,
  hours: hoursEn,
  maintenance: maintenanceEn,
  references: referencesEn,
  tasks: tasksEn,
  team: teamEn,
  today: todayEn,
  validation: validationEn,
};
