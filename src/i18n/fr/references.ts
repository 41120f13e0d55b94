export const referencesFr = {
  title: 'Références',
  settingsDetail: 'Ce que disent le MAPAQ et l’ACIA',
  cookingNote:
    'La température de cuisson sécuritaire dépend de l’aliment. L’exploitant peut donc modifier la limite proposée de 74 °C.',
  retentionNote: 'Frimas conserve tout votre registre, sans date d’expiration.',
  applicationSection: 'Dans Frimas',
};
