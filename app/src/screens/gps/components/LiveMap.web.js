// react-native-maps has no web version, so a browser shows the line alone.
export { default } from './RouteLine';
