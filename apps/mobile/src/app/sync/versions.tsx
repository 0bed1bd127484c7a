export { EarlierVersionsScreen as default } from '../../features/sync/history-screens';
