export const common = {
  appName: 'Égard',
  yes: 'Oui',
  no: 'Non',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  continue: 'Continuer',
  confirm: 'Confirmer',
  save: 'Enregistrer',
  edit: 'Modifier',
  retry: 'Réessayer',
  loading: 'Chargement…',
  openSettings: 'Ouvrir les réglages',
  notRecorded: 'non renseigné',
  textTooLong:
    'Ce texte est limité à {{maxLength, grouped}} caractères. L’ajout a été refusé, le reste est conservé.',
};
