// Dance.
import { adapted, category, LIGHT, MODERATE, type } from './define.js';

// prettier-ignore
export default category({ id: 'dance', name: 'Dance', icon: 'music' }, [
  type('dancing', 'Dancing', 'music', MODERATE, 'dance, disco, clubbing'),
  adapted('wheelchair-dance', 'Wheelchair dance', 'person-wheelchair', 'dancing', 'seated dance, para dance'),
  type('dance-fitness', 'Dance fitness', 'boom-box', MODERATE, 'zumba, cardio dance'),
  type('ballet', 'Ballet', 'ribbon', MODERATE, 'pointe, classical'),
  type('contemporary-dance', 'Contemporary dance', 'drama', MODERATE, 'modern, jazz, tap'),
  type('ballroom', 'Ballroom', 'persons-holding-hands', MODERATE, 'waltz, foxtrot, swing, social dance'),
  type('latin-dance', 'Latin dance', 'guitar', LIGHT, 'salsa, bachata, tango, samba'),
  type('street-dance', 'Street dance', 'turntable', MODERATE, 'hip hop, breaking, breakdance'),
  type('folk-dance', 'Folk dance', 'drum', MODERATE, 'ceilidh, line dancing, bhangra, irish dancing'),
  type('pole-and-aerial', 'Pole and aerial', 'sparkles', LIGHT, 'silks, trapeze, hoop, circus'),
  type('cheerleading', 'Cheerleading', 'megaphone', MODERATE, 'cheer, stunts'),
]);
