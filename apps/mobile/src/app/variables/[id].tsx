export { EditVariableScreen as default } from '../../features/variables/variable-editor';
