// Logging is in the main chunk, so that it opens with no connection.
import CategoryScreen from './CategoryScreen';
import LogFormScreen from './LogFormScreen';
import LogScreen from './LogScreen';
import SummaryScreen from './SummaryScreen';

export default [
  { name: 'Log', path: 'log', component: LogScreen },
  { name: 'LogCategory', path: 'log/browse/:id', component: CategoryScreen },
  { name: 'LogForm', path: 'log/entry', component: LogFormScreen },
  { name: 'Summary', path: 'log/saved', component: SummaryScreen },
];
