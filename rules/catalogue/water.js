// Swimming, paddling and sailing.
import { adapted, category, LIGHT, MODERATE, PER_100_M, PER_500_M, SPEED, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'water', name: 'Water', icon: 'waves-horizontal' }, [
  type('swimming', 'Swimming', 'person-swimming', MODERATE, 'swim, pool, laps, lengths, front crawl, breaststroke', PER_100_M),
  type('open-water-swimming', 'Open-water swimming', 'waves-horizontal', MODERATE, 'sea, lake, wild swim, cold water', PER_100_M),
  adapted('para-swimming', 'Para swimming', 'person-swimming', 'swimming', 'adaptive swim, assisted swim', PER_100_M),
  type('water-aerobics', 'Water aerobics', 'waves-ladder', MODERATE, 'aqua fit, aquarobics, water fitness, aqua jogging'),
  type('water-polo', 'Water polo', 'ball-wave', VIGOROUS, 'pool game'),
  type('rowing', 'Rowing', 'kayak', MODERATE, 'row, sculling, crew, boat', PER_500_M),
  adapted('adaptive-rowing', 'Adaptive rowing', 'kayak', 'rowing', 'para rowing, fixed seat', PER_500_M),
  type('kayaking', 'Kayaking', 'kayak', MODERATE, 'paddling, paddle, sea kayak', SPEED),
  type('canoeing', 'Canoeing', 'kayak', LIGHT, 'canoe, outrigger', SPEED),
  type('paddleboarding', 'Paddleboarding', 'waves-horizontal', MODERATE, 'sup, stand up paddle', SPEED),
  type('dragon-boating', 'Dragon boating', 'drum', MODERATE, 'dragonboat', PER_500_M),
  type('rafting', 'Rafting', 'life-buoy', MODERATE, 'white water, rapids'),
  type('surfing', 'Surfing', 'waves-horizontal', LIGHT, 'surf, bodyboarding'),
  type('windsurfing', 'Windsurfing', 'wind', LIGHT, 'sailboard, wing foil', SPEED),
  type('kitesurfing', 'Kitesurfing', 'wind', MODERATE, 'kiteboarding', SPEED),
  type('sailing', 'Sailing', 'sailboat', LIGHT, 'dinghy, yacht', SPEED),
  type('water-skiing', 'Water skiing', 'ship', MODERATE, 'wakeboarding'),
  type('scuba-diving', 'Scuba diving', 'bubbles', MODERATE, 'dive, underwater, freediving'),
  type('snorkelling', 'Snorkelling', 'fish', MODERATE, 'snorkel, snorkeling'),
  type('water-sports', 'Other water sport', 'droplets', MODERATE, 'watersports, coasteering, canyoning'),
]);
