export const readingsFr = {
  title: 'Nouveau relevé',
  regulatorySource: 'Règlement sur les aliments, art. 1.4.1 (MAPAQ)',
  prompt: 'Entrez la température affichée',
  probePrompt: 'Sondez l’aliment : température interne',
  valueLabel: 'Température : {{value}} °C',
  emptyValueLabel: 'Aucune température saisie',
  inRange: 'Dans les limites',
  outOfRange: 'Hors limites',
  toConfirm: 'À confirmer',
  keys: { minus: 'Signe moins', decimal: 'Virgule', backspace: 'Effacer' },
  note: 'Note',
  addNote: 'Ajouter une note',
  noteAdded: 'Note ajoutée',
  saveAndNext: 'Enregistrer et suivant',
  saved: '{{name}} : {{value}} enregistré',
  savedOutOfRange: '{{name}} : {{value}} (hors limites) enregistré',
  correctiveAction: {
    title: 'Mesure corrective',
    message: '{{value}} est hors limites ({{range}}). Qu’avez-vous fait?',
    details: 'Précisions',
  },
  missing: {
    correctiveAction: 'Choisissez une mesure corrective.',
    correctiveActionText: 'Décrivez la mesure prise.',
  },
  question: {
    keep: 'Conserver',
    retype: 'Ressaisir',
    missingMinus: {
      title: 'Est-ce bien au-dessus de zéro?',
      message: 'Vérifiez que les aliments sont durs et bien congelés.',
    },
    fahrenheit: {
      title: 'Le thermomètre est-il en °F?',
      message: '{{value}} °F équivaut à {{converted}}.',
    },
    wrongAppliance: {
      title: 'Est-ce le bon appareil?',
      message: '{{value}} °C est une température de congélateur.',
    },
  },
};
