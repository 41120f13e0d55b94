import type { readingsFr } from '../fr/readings';

export const readingsEn: typeof readingsFr = {
  title: 'Log reading',
  regulatorySource: 'Regulation respecting food, s. 1.4.1 (MAPAQ)',
  prompt: 'Enter the temperature shown',
  probePrompt: 'Probe the food: internal temperature',
  valueLabel: 'Temperature: {{value}} °C',
  emptyValueLabel: 'No temperature entered',
  inRange: 'In range',
  outOfRange: 'Out of range',
  toConfirm: 'Needs confirming',
  keys: {
    minus: 'Minus sign',
    decimal: 'Decimal point',
    backspace: 'Backspace',
  },
  note: 'Note',
  addNote: 'Add a note',
  noteAdded: 'Note added',
  saveAndNext: 'Save and next',
  saved: '{{name}}: {{value}} saved',
  savedOutOfRange: '{{name}}: {{value}} (out of range) saved',
  correctiveAction: {
    title: 'Corrective action',
    message: '{{value}} is out of range ({{range}}). What did you do?',
    details: 'Details',
  },
  missing: {
    correctiveAction: 'Choose a corrective action.',
    correctiveActionText: 'Describe what you did.',
  },
  question: {
    keep: 'Keep',
    retype: 'Retype',
    missingMinus: {
      title: 'Is it above zero?',
      message: 'Check that the food is frozen hard.',
    },
    fahrenheit: {
      title: 'Is the thermometer in °F?',
      message: '{{value}} °F is {{converted}}.',
    },
    wrongAppliance: {
      title: 'Is this the right appliance?',
      message: '{{value}} °C is a freezer temperature.',
    },
  },
};
