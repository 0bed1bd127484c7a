export { PictureScreen as default } from '../../../features/files/picture-screen';
