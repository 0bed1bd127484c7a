export { HostsScreen as default } from '../../features/hosts/hosts-screen';
