export { KeysScreen as default } from '../../features/keys/keys-screen';
