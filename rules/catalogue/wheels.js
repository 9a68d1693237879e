// Cycling and skating.
import { adapted, category, MODERATE, SPEED, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'wheels', name: 'Cycle & skate', icon: 'bike' }, [
  type('cycling', 'Cycling', 'person-cycling', VIGOROUS, 'bike, bicycle, biking, ride, road bike, commute', { ...SPEED, gps: true }),
  adapted('handcycling', 'Handcycling', 'bike', 'cycling', 'handbike, hand cycle, arm bike', { ...SPEED, gps: true }),
  type('indoor-cycling', 'Indoor cycling', 'gauge', MODERATE, 'exercise bike, stationary bike, turbo trainer', SPEED),
  type('spin-class', 'Spin class', 'loader-pinwheel', VIGOROUS, 'spinning, studio cycling, peloton'),
  type('mountain-biking', 'Mountain biking', 'mountain', VIGOROUS, 'mtb, mountain bike, downhill, singletrack', SPEED),
  type('gravel-cycling', 'Gravel cycling', 'road', VIGOROUS, 'gravel bike, cyclocross, bikepacking', SPEED),
  type('e-biking', 'E-biking', 'battery-charging', MODERATE, 'ebike, electric bike, pedelec', SPEED),
  adapted('adapted-cycling', 'Adapted cycling', 'bike', 'cycling', 'trike, tricycle, recumbent, tandem', SPEED),
  type('bmx', 'BMX', 'bike', VIGOROUS, 'pump track, dirt jumping'),
  type('inline-skating', 'Inline skating', 'wind', VIGOROUS, 'rollerblading, blading', SPEED),
  type('roller-skating', 'Roller skating', 'disc-3', VIGOROUS, 'quad skates, roller derby, roller disco', SPEED),
  type('skateboarding', 'Skateboarding', 'wind', MODERATE, 'skate, longboard', SPEED),
  type('kick-scooter', 'Kick scooter', 'scooter', MODERATE, 'scooting, push scooter', SPEED),
]);
