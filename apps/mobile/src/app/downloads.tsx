export { DownloadsScreen as default } from '../features/transfers/downloads-screen';
