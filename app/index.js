// The entry point. The location task is defined first, because the system may start the app only to run it.
import './src/services/location/backgroundTask';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
