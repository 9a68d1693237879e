// Movement that is part of the day.
import { category, LIGHT, MODERATE, PER_KM, SPEED, type } from './define.js';

// prettier-ignore
export default category({ id: 'everyday', name: 'Everyday', icon: 'house' }, [
  type('dog-walking', 'Dog walk', 'dog', LIGHT, 'walking the dog, puppy, walkies', PER_KM),
  type('pram-walking', 'Pram walk', 'baby', LIGHT, 'stroller, buggy, pushchair', PER_KM),
  type('walking-meeting', 'Walking meeting', 'briefcase', LIGHT, 'walk and talk', PER_KM),
  type('desk-stretches', 'Desk stretches', 'armchair', LIGHT, 'office, movement break, posture'),
  type('stair-climbing', 'Taking the stairs', 'door-stairwell', MODERATE, 'stair climbing, flights, floors'),
  type('physiotherapy', 'Physiotherapy', 'stethoscope', LIGHT, 'physio, physical therapy, rehab, exercises'),
  type('gardening', 'Gardening', 'sprout', LIGHT, 'allotment, weeding, digging, mowing the lawn, yard work'),
  type('housework', 'Housework', 'broom', LIGHT, 'cleaning, vacuuming, hoovering, chores'),
  type('diy', 'DIY', 'hammer', LIGHT, 'decorating, painting, home repairs'),
  type('shovelling-snow', 'Shovelling snow', 'shovel', MODERATE, 'shoveling, clearing the drive'),
  type('active-play', 'Active play', 'balloon', LIGHT, 'playing with children, kids, playground'),
  type('other-workout', 'Other workout', 'activity', LIGHT, 'something else, exercise, sport, misc', SPEED),
]);
