export { stopStack as default } from '../../dev/stack/shutdown';
