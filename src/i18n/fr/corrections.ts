export const correctionsFr = {
  title: 'Correction',
  amend: 'Rectifier',
  void: 'Annuler l’inscription',
  restore: 'Rétablir l’inscription',
  unchanged: 'Aucun changement à enregistrer',
  completionHint:
    'Si la tâche n’a pas été faite, annulez plutôt l’inscription.',
  saved: {
    edit: 'Modification enregistrée',
    amendment: 'Rectification enregistrée',
  },
  voided: { edit: 'Inscription supprimée', amendment: 'Inscription annulée' },
  deletion: {
    title: 'Supprimer cette inscription?',
    message:
      'Elle date de moins de 15 minutes : elle disparaîtra de l’historique et des exportations.',
  },
  reason: {
    amendment: {
      title: 'Motif de la rectification',
      message:
        'L’inscription d’origine reste au registre. Votre rectification s’y ajoute, avec votre nom et son motif.',
      confirm: 'Enregistrer la rectification',
    },
    void: {
      title: 'Motif de l’annulation',
      message:
        'L’inscription reste visible au registre, barrée, avec votre nom et le motif. Elle ne compte plus.',
      confirm: 'Confirmer l’annulation',
    },
    suggestions: {
      typo: 'Erreur de saisie',
      omission: 'Information oubliée',
      mistake: 'Inscrite par erreur',
      duplicate: 'Inscrite en double',
    },
  },
};
