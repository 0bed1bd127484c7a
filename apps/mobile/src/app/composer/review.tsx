export { ReviewScreen as default } from '../../features/composer/review-screen';
