export { copyText, saveText } from './useTextActions';
