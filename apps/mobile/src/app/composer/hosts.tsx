export { HostPickerScreen as default } from '../../features/composer/host-picker-screen';
