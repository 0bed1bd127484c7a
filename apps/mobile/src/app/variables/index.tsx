export { VariablesScreen as default } from '../../features/variables/variables-screen';
