export { NewVariableScreen as default } from '../../features/variables/variable-editor';
