export { copyText } from '../native/clipboard';
