export const validationFr = {
  required: 'Ce champ est obligatoire.',
  choiceRequired: 'Faites un choix.',
  invalid: 'Cette valeur n’est pas valide.',
  invalidEmail: 'Entrez un courriel comme nom@exemple.ca.',
  exactLength: 'Entrez {{limit}} caractères.',
  minLength: 'Entrez au moins {{limit}} caractères.',
  maxLength: 'Entrez au plus {{limit}} caractères.',
  minValue: 'Le minimum est {{limit}}.',
  maxValue: 'Le maximum est {{limit}}.',
  minDate: 'Choisissez le {{date}} au plus tôt.',
  maxDate: 'Choisissez le {{date}} au plus tard.',
  notInteger: 'Entrez un nombre entier.',
  temperature: {
    notNumeric: 'Entrez un nombre, par exemple 3,5.',
    implausible: 'Valeur hors de la plage plausible',
  },
};
