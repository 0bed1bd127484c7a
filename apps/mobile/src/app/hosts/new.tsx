export { NewHostScreen as default } from '../../features/hosts/host-editor-screens';
