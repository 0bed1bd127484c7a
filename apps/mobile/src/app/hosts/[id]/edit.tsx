export { EditHostScreen as default } from '../../../features/hosts/host-editor-screens';
