import { commonEn } from './en/common';
import { validationEn } from './en/validation';
import { commonFr } from './fr/common';
import { validationFr } from './fr/validation';

export const frenchCatalog = {
  common: commonFr,
  validation: validationFr,
};

export const englishCatalog: typeof frenchCatalog = {
  common: commonEn,
  validation: validationEn,
};
