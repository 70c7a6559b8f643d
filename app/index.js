import { registerRootComponent } from 'expo';
import App from './App';
import './stores/notifications/backgroundCheck';

registerRootComponent(App);
