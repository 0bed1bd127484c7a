export { TransfersScreen as default } from '../../features/transfers/transfer-list';
