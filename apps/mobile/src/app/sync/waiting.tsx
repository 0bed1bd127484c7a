export { WaitingScreen as default } from '../../features/sync/waiting-screen';
