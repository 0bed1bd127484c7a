export { NewCommandScreen as default } from '../../features/commands/command-editor';
