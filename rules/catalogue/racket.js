// Racket sports.
import { adapted, category, LIGHT, MODERATE, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'racket', name: 'Racket sports', icon: 'tennis-ball' }, [
  type('tennis', 'Tennis', 'tennis-ball', MODERATE, 'singles, doubles, lawn tennis'),
  adapted('wheelchair-tennis', 'Wheelchair tennis', 'person-wheelchair-mobility', 'tennis', 'para tennis'),
  type('padel', 'Padel', 'tennis-ball', MODERATE, 'paddle tennis'),
  type('pickleball', 'Pickleball', 'tennis-ball', LIGHT, 'dink'),
  type('badminton', 'Badminton', 'shuttlecock', MODERATE, 'shuttlecock'),
  adapted('para-badminton', 'Para badminton', 'shuttlecock', 'badminton', 'wheelchair badminton'),
  type('squash', 'Squash', 'circle-speed-lines', VIGOROUS, 'squash court'),
  type('racquetball', 'Racquetball', 'circle-speed-lines', VIGOROUS, 'racketball'),
  type('table-tennis', 'Table tennis', 'circle-bounce', LIGHT, 'ping pong'),
  adapted('wheelchair-table-tennis', 'Wheelchair table tennis', 'person-wheelchair', 'table-tennis', 'para ping pong'),
]);
