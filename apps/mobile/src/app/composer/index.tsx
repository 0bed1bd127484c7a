export { ComposerScreen as default } from '../../features/composer/composer-screen';
