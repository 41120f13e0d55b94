export const photoFr = {
  title: 'Photo',
  take: 'Prendre une photo',
  retake: 'Reprendre la photo',
  remove: 'Retirer la photo',
  enlarge: 'Agrandir : {{title}}',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  unavailable: {
    notUploaded:
      'Le téléphone qui a pris cette photo ne l’a pas encore envoyée.',
    offline: 'La photo s’affichera dès le retour de la connexion.',
  },
  camera: {
    capture: 'Prendre la photo',
    turnTorchOn: 'Allumer la lampe',
    turnTorchOff: 'Éteindre la lampe',
    zoom: 'Zoom {{factor}}×',
    documentHint: 'Cadrez toute la page, bien à plat',
    captureFailed:
      'La photo n’a pas pu être prise. Vérifiez l’espace de stockage, puis réessayez.',
    unavailableTitle: 'Caméra indisponible',
    unavailableMessage:
      'Fermez les autres applications qui l’utilisent, puis réessayez.',
  },
  denied: {
    action: 'Caméra bloquée',
    title: 'Frimas n’a pas accès à la caméra',
    message:
      'Pour prendre une photo, ouvrez les réglages du téléphone et autorisez la caméra pour Frimas.',
    openSettings: 'Ouvrir les réglages',
  },
  read: {
    action: 'Lire par photo',
    title: 'Lecture par photo',
    photoTitle: 'Photo de l’afficheur',
    hint: 'Placez tout l’afficheur dans le cadre',
    attached: 'Photo jointe',
    attachedWithValue: 'Lu : {{value}}',
    inProgress: 'Lecture de l’afficheur…',
    retake: 'Reprendre',
    editValue: 'Modifier la valeur',
    check: 'Vérifiez le signe et la virgule sur la photo.',
    displayUnit: 'Unité de l’afficheur',
    displayShows: 'C’est {{displayText}} °{{unit}}',
    converted:
      'L’afficheur est en °F : {{displayValue}} °F a été converti en {{value}}.',
    confirmAndNext: 'Confirmer et suivant',
    keepTyped: 'Garder ma saisie',
    enterManually: 'Saisir manuellement',
    staysAttached: 'La photo reste jointe au relevé.',
    failure: {
      unreadable: {
        title: 'Impossible de lire l’afficheur',
        message:
          'Approchez-vous et évitez les reflets, ou saisissez la température.',
      },
      offline: {
        title: 'Pas de connexion',
        message:
          'La lecture automatique a besoin du réseau. Saisissez la température.',
      },
      slow: {
        title: 'La lecture prend trop de temps',
        message: 'Le réseau est lent. Saisissez la température.',
      },
      refused: {
        title: 'La lecture est indisponible',
        message:
          'Cette photo n’a pas pu être traitée. Saisissez la température.',
      },
    },
  },
  queue: {
    readingPhoto: 'Photo d’un relevé',
    deliveryPhoto: 'Photo d’une livraison',
    errors: {
      image_invalid: 'Le fichier de cette photo est endommagé.',
      payload_too_large: 'Cette photo est trop volumineuse.',
      unsupported_media_type: 'Ce fichier n’est pas une photo.',
      file_missing: 'Cette photo n’est plus sur ce téléphone.',
    },
    discardTitle: 'Abandonner cette photo?',
    discardMessage:
      'La photo sera effacée pour de bon. L’inscription reste au registre.',
    discardConfirm: 'Abandonner la photo',
  },
};
