export { EditCommandScreen as default } from '../../features/commands/command-editor';
