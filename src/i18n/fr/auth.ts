export const authFr = {
  signIn: {
    tagline: 'Le registre de salubrité de votre cuisine',
    heading: 'Connexion ou inscription',
    titleAfterExpiry: 'Se reconnecter',
    email: 'Courriel',
    emailPlaceholder: 'nom@exemple.ca',
    emailHint: 'Pas de mot de passe : vous recevrez un code.',
    submit: 'Recevoir un code',
    hasCode: 'J’ai déjà un code',
  },
  code: {
    title: 'Entrez le code',
    sentTo: 'Il est valide 10 minutes et a été envoyé à',
    label: 'Code à 6 chiffres',
    submit: 'Valider',
    spamHint: 'Rien reçu? Vérifiez vos pourriels.',
    resend: 'Renvoyer le code',
    resendCountdown: 'Nouvel envoi possible dans {{seconds}} s',
    resent: 'Nouveau code envoyé',
  },
  setup: {
    title: 'Votre restaurant',
    create: 'Créer un restaurant',
    join: 'Se joindre à une équipe',
    displayName: 'Votre nom',
    displayNameHint: 'Il figurera sur vos relevés.',
    restaurantName: 'Nom du restaurant',
    permitNumber: 'Numéro de permis',
    permitNumberHint: 'Il se trouve sur votre permis du MAPAQ.',
    inviteCode: 'Code d’invitation',
    inviteCodeHint: 'L’exploitant le trouve dans ses réglages.',
    submitCreate: 'Créer le restaurant',
    submitJoin: 'Se joindre à l’équipe',
    account: 'Compte : {{email}}',
  },
  switchAccount: {
    title: 'Effacer les inscriptions non synchronisées?',
    message_one:
      'Ce téléphone contient {{count}} inscription non synchronisée d’un autre compte ou restaurant. Si vous continuez, elle sera perdue pour de bon.',
    message_other:
      'Ce téléphone contient {{count}} inscriptions non synchronisées d’un autre compte ou restaurant. Si vous continuez, elles seront perdues pour de bon.',
    confirm: 'Effacer et continuer',
  },
  revoked: {
    title: 'Vous ne faites plus partie de ce restaurant',
    message:
      'Votre accès a été retiré, ou le restaurant a été supprimé. Si c’est une erreur, demandez un nouveau code d’invitation à l’exploitant.',
    queued_one:
      '{{count}} inscription non synchronisée reste sur ce téléphone. Elle sera envoyée si vous réintégrez l’équipe.',
    queued_other:
      '{{count}} inscriptions non synchronisées restent sur ce téléphone. Elles seront envoyées si vous réintégrez l’équipe.',
    enterCode: 'Entrer un code d’invitation',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter?',
    message:
      'Le registre sera retiré de ce téléphone. Il faudra Internet pour vous reconnecter.',
    unsynced_one:
      '{{count}} inscription n’est pas synchronisée. Si vous vous déconnectez, elle sera perdue pour de bon.',
    unsynced_other:
      '{{count}} inscriptions ne sont pas synchronisées. Si vous vous déconnectez, elles seront perdues pour de bon.',
    confirmDiscard: 'Effacer et se déconnecter',
  },
};
