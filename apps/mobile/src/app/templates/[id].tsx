export { EditTemplateScreen as default } from '../../features/templates/template-editor';
