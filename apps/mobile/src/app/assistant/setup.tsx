export { SetupScreen as default } from '../../features/assistant/setup-screen';
