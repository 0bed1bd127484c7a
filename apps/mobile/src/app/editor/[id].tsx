export { FileScreen as default } from '../../features/editor/file-screen';
