export { BatchScreen as default } from '../../features/runner/batch-screen';
