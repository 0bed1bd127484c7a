export { KnownHostsScreen as default } from '../features/known-hosts/known-hosts-screen';
