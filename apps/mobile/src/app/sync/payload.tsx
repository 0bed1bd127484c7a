export { PayloadScreen as default } from '../../features/sync/payload-screen';
