export { pageTitle } from '../device/pageTitle';
