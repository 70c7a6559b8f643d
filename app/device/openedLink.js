export { clearInitialURL as forgetOpenedLink } from 'expo-linking';
