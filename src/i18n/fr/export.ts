export const exportFr = {
  title: 'Exporter le registre',
  previewTitle: 'Registre',
  language: 'Langue du document',
  format: 'Format',
  formatHints: {
    pdf: 'Pour l’inspecteur : les grilles mensuelles, puis chaque inscription.',
    csv: 'Pour Excel : une ligne par inscription.',
  },
  start: { pdf: 'Exporter en PDF', csv: 'Exporter en CSV' },
  syncing: 'Synchronisation du registre…',
  preparing: 'Préparation du fichier…',
  downloading: 'Téléchargement : {{kilobyteCount, number}} ko reçus…',
  unsent: {
    title_one: '{{count}} inscription non transmise',
    title_other: '{{count}} inscriptions non transmises',
    message_one:
      'Le serveur ne l’a pas reçue ou l’a refusée : elle manquerait au fichier de cette période.',
    message_other:
      'Le serveur ne les a pas reçues ou les a refusées : elles manqueraient au fichier de cette période.',
    review: 'Voir la synchronisation',
    confirm: 'Exporter quand même',
  },
  offline: {
    title: 'L’exportation exige une connexion',
    message: 'La vue d’inspection présente le registre sans connexion.',
    action: 'Ouvrir la vue d’inspection',
  },
  lastExport: {
    title: 'Dernier fichier exporté',
    detail: '{{format}} du {{time}}',
    omitted_one: '{{count}} inscription manquante',
    omitted_other: '{{count}} inscriptions manquantes',
  },
  rangeTooLong: 'Choisissez une période de dix ans ou moins.',
  shareOrPrint: 'Partager ou imprimer',
  shareFailed: 'Le fichier n’a pas pu être partagé. Réessayez.',
  previewFailed: {
    title: 'Aperçu impossible',
    message:
      'Partagez le fichier pour l’ouvrir ailleurs, ou créez-le de nouveau.',
  },
};
