// Team sports.
import { adapted, category, LIGHT, MODERATE, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'team', name: 'Team sports', icon: 'volleyball' }, [
  type('football', 'Football (soccer)', 'goal', VIGOROUS, 'soccer, football, five a side, footy, kickabout'),
  type('futsal', 'Futsal', 'goal', VIGOROUS, 'indoor soccer'),
  adapted('power-chair-football', 'Power chair football', 'person-wheelchair', 'football', 'powerchair soccer'),
  type('basketball', 'Basketball', 'basketball', VIGOROUS, 'hoops, bball'),
  adapted('wheelchair-basketball', 'Wheelchair basketball', 'person-wheelchair-mobility', 'basketball', 'para hoops'),
  type('netball', 'Netball', 'basketball', VIGOROUS, 'korfball'),
  type('volleyball', 'Volleyball', 'volleyball', LIGHT, 'indoor volley'),
  adapted('sitting-volleyball', 'Sitting volleyball', 'person-sitting', 'volleyball', 'seated, paravolley'),
  type('beach-volleyball', 'Beach volleyball', 'beach-ball', VIGOROUS, 'sand'),
  type('rugby', 'Rugby', 'rugby-ball', MODERATE, 'union, league, touch, tag, sevens'),
  adapted('wheelchair-rugby', 'Wheelchair rugby', 'person-wheelchair-mobility', 'rugby', 'quad rugby, murderball'),
  type('american-football', 'American football', 'football-helmet', VIGOROUS, 'gridiron, flag football, nfl'),
  type('australian-football', 'Australian football', 'rugby-ball', VIGOROUS, 'aussie rules, afl'),
  type('gaelic-football', 'Gaelic football', 'goal', VIGOROUS, 'gaa'),
  type('hurling', 'Hurling', 'hockey-stick', VIGOROUS, 'camogie, shinty'),
  type('cricket', 'Cricket', 'baseball', LIGHT, 'nets, batting'),
  type('baseball', 'Baseball', 'baseball', MODERATE, 'batting cage'),
  type('softball', 'Softball', 'baseball', MODERATE, 'rounders, slow pitch'),
  type('handball', 'Handball', 'hand', VIGOROUS, 'team handball'),
  adapted('goalball', 'Goalball', 'goal', 'handball', 'blind sport, visually impaired'),
  type('hockey', 'Field hockey', 'hockey-stick', VIGOROUS, 'hockey, astro'),
  type('roller-hockey', 'Roller hockey', 'hockey-stick', VIGOROUS, 'inline hockey, street hockey'),
  type('floorball', 'Floorball', 'hockey-stick', VIGOROUS, 'unihockey, innebandy'),
  type('lacrosse', 'Lacrosse', 'goal', VIGOROUS, 'lax'),
  type('ultimate', 'Ultimate frisbee', 'disc', VIGOROUS, 'frisbee, flying disc'),
  type('dodgeball', 'Dodgeball', 'circle-speed-lines', MODERATE, 'kickball'),
]);
