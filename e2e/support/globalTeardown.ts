export { stopTestStack as default } from './stack/testStack';
