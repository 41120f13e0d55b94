export const errorsFr = {
  slow: 'Le serveur tarde à répondre. Réessayez.',
  unreachable:
    'Impossible de joindre le serveur. Vérifiez votre connexion Internet.',
  device:
    'L’opération a échoué sur ce téléphone. Vérifiez l’espace de stockage, puis réessayez.',
  refused: {
    invalid_request: 'La demande a été refusée. Vérifiez votre saisie.',
    code_invalid:
      'Ce code n’est pas le bon. Vérifiez le dernier courriel reçu.',
    code_expired: 'Ce code n’est plus valide. Demandez-en un nouveau.',
    unauthenticated: 'Reconnectez-vous pour continuer.',
    session_expired: 'Votre session a expiré. Reconnectez-vous.',
    forbidden: 'Cette action est réservée à l’exploitant.',
    restaurant_required:
      'Créez d’abord un restaurant ou joignez-vous à une équipe.',
    membership_revoked: 'Vous ne faites plus partie de ce restaurant.',
    not_found: 'Cet élément est introuvable.',
    invite_code_invalid:
      'Ce code d’invitation n’est pas valide. Demandez le code actuel à l’exploitant.',
    already_member: 'Ce compte fait déjà partie d’un restaurant.',
    cursor_unknown: 'Le registre doit être synchronisé de nouveau. Réessayez.',
    last_owner: 'Nommez d’abord un autre exploitant.',
    payload_too_large: 'L’envoi est trop volumineux.',
    unsupported_media_type: 'Ce type de fichier n’est pas accepté.',
    image_invalid: 'Cette photo est illisible. Reprenez-la.',
    rate_limited:
      'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
    export_busy:
      'D’autres exportations sont en cours. Réessayez dans un moment.',
    internal_error: 'Le serveur a éprouvé un problème. Réessayez.',
    mail_unavailable:
      'Le courriel n’a pas pu être envoyé. Réessayez dans un moment.',
    service_unavailable:
      'Le serveur est indisponible. Réessayez dans un moment.',
  },
  rejected: {
    invalid_record: 'Une des valeurs saisies n’est pas acceptée.',
    forbidden: 'Votre rôle ne permet pas ce changement.',
    parent_not_found:
      'L’appareil, la tâche, le plat ou la personne en cause est introuvable.',
    record_immutable:
      'Cette inscription est déjà au registre et ne peut plus être modifiée.',
    corrective_action_required:
      'Un relevé hors limites exige une mesure corrective.',
    invalid_correction:
      'Cette correction ne correspond pas à l’inscription d’origine.',
    amendment_reason_required: 'Cette correction exige un motif.',
  },
  startupFailed: {
    title: 'Frimas n’a pas pu démarrer',
    message:
      'Vérifiez l’espace de stockage, puis réessayez. Ne désinstallez pas l’application : les inscriptions non synchronisées seraient perdues.',
  },
  renderFailed: {
    title: 'Un problème est survenu',
    message: 'Tout ce que vous avez enregistré est conservé.',
  },
};
