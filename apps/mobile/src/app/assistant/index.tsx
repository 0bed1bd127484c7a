export { AskAiScreen as default } from '../../features/composer/ask-ai-screen';
