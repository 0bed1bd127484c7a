export { SearchScreen as default } from '../../../features/files/search-screen';
