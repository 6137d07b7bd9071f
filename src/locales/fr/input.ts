export const input = {
  date: {
    invalidFormat: 'Date non reconnue. Écrivez le jour, le mois et l’année\u00a0: JJ/MM/AAAA.',
    twoDigitYear: 'Écrivez l’année avec ses 4 chiffres.',
    impossible: 'Cette date n’existe pas. Vérifiez le jour et le mois.',
    future: 'Cette date est dans le futur.',
    tooOld: 'Cette date est trop ancienne. Vérifiez l’année.',
  },
  time: {
    invalidFormat: 'Heure non reconnue. Écrivez par exemple 0241 ou 2h41.',
    oneDigitMinute: 'Écrivez les minutes avec 2 chiffres, par exemple 2h07.',
    impossible: 'Cette heure n’existe pas. Elle va de 00:00 à 23:59.',
  },
  rpps: {
    invalidCharacter: 'Le numéro RPPS ne contient que des chiffres.',
    invalidLength: 'Le numéro RPPS compte 11 chiffres.',
    checkDigitWarning: 'Ce numéro semble contenir une faute de frappe. Comparez-le à votre carte CPS.',
  },
  socialSecurityNumber: {
    invalidLength: 'Le numéro compte 13 caractères, ou 15 avec la clé.',
    invalidFormat:
      'Le numéro commence par 1, 2, 3, 4, 7 ou 8 et ne contient que des chiffres, sauf 2A ou 2B.',
    wrongKey: 'La clé ne correspond pas au numéro. Vérifiez chaque chiffre.',
  },
};
