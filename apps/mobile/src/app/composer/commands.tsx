export { CommandPickerScreen as default } from '../../features/composer/command-picker-screen';
