export { FinishSetupScreen as default } from '../../features/sync/finish-setup-screen';
