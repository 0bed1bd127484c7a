export { NotSyncedScreen as default } from '../../features/sync/not-synced-screen';
