// Imported by the app's entry file: Android may start the app with no screens, only to deliver fixes.
import { receiveFixes } from '../../stores/recording';
import { listenForFixes } from './gps';

listenForFixes(receiveFixes);
