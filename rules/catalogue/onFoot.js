// Walking, running and wheeling.
import { adapted, category, LIGHT, MODERATE, PER_KM, SPEED, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'walk-run', name: 'Walk, run & wheel', icon: 'footprints' }, [
  type('walking', 'Walking', 'person-walking', LIGHT, 'walk, stroll, steps, power walk, lunch walk', { ...PER_KM, gps: true }),
  type('running', 'Running', 'person-running', VIGOROUS, 'run, ran, jog, jogging, sprints, 5k, 10k, marathon, parkrun', { ...PER_KM, gps: true }),
  adapted('wheelchair', 'Wheelchair', 'person-wheelchair', 'walking', 'wheeling, push, roll, manual chair', { ...PER_KM, gps: true }),
  type('hiking', 'Hiking', 'hiking-stick', MODERATE, 'hike, hill walking, rambling, trek, tramping', PER_KM),
  type('trail-running', 'Trail running', 'mountain', VIGOROUS, 'fell running, cross country, ultra', PER_KM),
  adapted('wheelchair-racing', 'Wheelchair racing', 'person-wheelchair-mobility', 'running', 'racing chair, run pace, para athletics', PER_KM),
  type('treadmill-running', 'Treadmill running', 'sport-shoe', VIGOROUS, 'indoor run, running machine', PER_KM),
  type('treadmill-walking', 'Treadmill walking', 'footprints', LIGHT, 'indoor walk, walking pad', PER_KM),
  type('nordic-walking', 'Nordic walking', 'person-walking-stick', LIGHT, 'poles', PER_KM),
  adapted('assisted-walking', 'Walking with an aid', 'person-walking-cane', 'walking', 'crutches, cane, stick, frame, rollator', PER_KM),
  adapted('power-chair', 'Power chair outing', 'person-wheelchair', 'walking', 'electric wheelchair, powerchair, mobility scooter', PER_KM),
  type('backpacking', 'Backpacking', 'backpack', VIGOROUS, 'rucking, trekking, weighted walk', PER_KM),
  type('orienteering', 'Orienteering', 'compass', VIGOROUS, 'map, navigation, rogaine', PER_KM),
  type('athletics', 'Track and field', 'medal', MODERATE, 'athletics, hurdles, long jump, javelin, shot put'),
  type('obstacle-course', 'Obstacle course', 'fence', MODERATE, 'mud run, assault course, ninja', PER_KM),
  type('triathlon', 'Triathlon', 'podium', VIGOROUS, 'multisport, duathlon, aquathlon, brick', SPEED),
]);
