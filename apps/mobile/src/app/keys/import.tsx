export { ImportKeyScreen as default } from '../../features/keys/import-key-screen';
