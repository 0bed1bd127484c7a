export { DraftsScreen as default } from '../../features/editor/drafts-screen';
