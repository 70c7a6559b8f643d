export { default } from './SafetySheet';
