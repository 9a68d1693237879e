// Boxing and martial arts.
import { adapted, category, MODERATE, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'combat', name: 'Combat sports', icon: 'boxing-glove' }, [
  type('boxing', 'Boxing', 'boxing-glove', MODERATE, 'punch bag, sparring, pads, boxercise'),
  adapted('seated-boxing', 'Seated boxing', 'boxing-glove', 'boxing', 'wheelchair boxing'),
  type('kickboxing', 'Kickboxing', 'boxing-glove', VIGOROUS, 'muay thai, thai boxing, body combat'),
  type('martial-arts', 'Martial arts', 'hand-fist', VIGOROUS, 'mma, kung fu, krav maga, aikido, self defence'),
  type('karate', 'Karate', 'hand-fist', VIGOROUS, 'kata, kumite'),
  type('judo', 'Judo', 'hand-grab', VIGOROUS, 'randori'),
  type('jiu-jitsu', 'Jiu-jitsu', 'hand-grab', VIGOROUS, 'bjj, grappling, jujitsu'),
  type('taekwondo', 'Taekwondo', 'hand-fist', VIGOROUS, 'tkd, tae kwon do'),
  type('wrestling', 'Wrestling', 'hand-grab', MODERATE, 'greco roman, sumo'),
  type('capoeira', 'Capoeira', 'drum', VIGOROUS, 'roda'),
  type('fencing', 'Fencing', 'swords', MODERATE, 'foil, épée, sabre, kendo'),
  adapted('wheelchair-fencing', 'Wheelchair fencing', 'swords', 'fencing', 'para fencing'),
]);
