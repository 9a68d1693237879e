// Outdoor pursuits and games.
import { adapted, category, LIGHT, MODERATE, SPEED, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'outdoors', name: 'Outdoors & games', icon: 'trees' }, [
  type('climbing', 'Climbing', 'mountain', MODERATE, 'rock climbing, wall, top rope, via ferrata'),
  type('bouldering', 'Bouldering', 'stone', MODERATE, 'boulder, problems'),
  adapted('paraclimbing', 'Paraclimbing', 'mountain', 'climbing', 'adaptive climbing'),
  type('mountaineering', 'Mountaineering', 'mountain-snow', VIGOROUS, 'alpinism, scrambling, ice climbing'),
  type('parkour', 'Parkour', 'brick-wall', VIGOROUS, 'freerunning'),
  type('golf', 'Golf', 'golf-ball', LIGHT, 'driving range, 18 holes, putting'),
  type('disc-golf', 'Disc golf', 'disc', LIGHT, 'frisbee golf'),
  type('horse-riding', 'Horse riding', 'chess-knight', MODERATE, 'equestrian, horseback, dressage, pony', SPEED),
  type('archery', 'Archery', 'bow-arrow', LIGHT, 'bow, arrows'),
  type('fishing', 'Fishing', 'fishing-rod', LIGHT, 'angling, fly fishing'),
  type('hunting', 'Hunting', 'binoculars', MODERATE, 'stalking, tracking'),
  type('paragliding', 'Paragliding', 'wind', LIGHT, 'hang gliding'),
  type('bowling', 'Bowling', 'bowling', LIGHT, 'tenpin, skittles'),
  type('bowls', 'Bowls', 'circle-pile', LIGHT, 'lawn bowls, pétanque, boules, bocce, croquet'),
  adapted('boccia', 'Boccia', 'circle-pile', 'bowls', 'seated bowls'),
  type('fitness-gaming', 'Fitness gaming', 'gamepad-2', LIGHT, 'vr, exergame, active video games'),
]);
