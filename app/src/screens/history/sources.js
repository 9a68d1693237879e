// Where an activity came from, in words.
import { appName } from '@wellbeing/rules/healthApps';

const SOURCES = { manual: 'Typed in', gps: 'Recorded with GPS', app: 'Done in the app' };

export const sourceOf = ({ source, origin }) => SOURCES[source] ?? `From ${appName(origin)}`;
