export { ImportConfigScreen as default } from '../../features/ssh-config/import-config-screen';
