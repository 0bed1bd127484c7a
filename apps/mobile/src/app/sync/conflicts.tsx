export { ConflictsScreen as default } from '../../features/sync/conflicts-screen';
