export { RunScreen as default } from '../../features/runner/run-screen';
