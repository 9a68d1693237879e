// Yoga, stretching and recovery.
import { adapted, category, LIGHT, type } from './define.js';

// prettier-ignore
export default category({ id: 'mobility', name: 'Yoga & mobility', icon: 'flower-2' }, [
  type('yoga', 'Yoga', 'flower-2', LIGHT, 'vinyasa, hatha, yin, ashtanga, hot yoga, flow'),
  adapted('chair-yoga', 'Chair yoga', 'person-sitting', 'yoga', 'seated yoga'),
  type('pilates', 'Pilates', 'person-arms-spread', LIGHT, 'reformer, mat'),
  type('stretching', 'Stretching', 'person-standing', LIGHT, 'stretch, flexibility'),
  type('mobility', 'Mobility work', 'rotate-3d', LIGHT, 'joints, range of motion'),
  type('barre', 'Barre', 'ribbon', LIGHT, 'ballet fitness'),
  type('tai-chi', 'Tai chi', 'wind', LIGHT, 'taiji'),
  adapted('seated-tai-chi', 'Seated tai chi', 'person-sitting', 'tai-chi', 'chair qigong'),
  type('qigong', 'Qigong', 'sunrise', LIGHT, 'chi kung, qi gong'),
  type('mind-and-body', 'Mindful movement', 'leaf', LIGHT, 'mind and body, somatics, feldenkrais'),
  type('balance-training', 'Balance training', 'scale', LIGHT, 'stability, wobble board, slackline'),
  type('foam-rolling', 'Foam rolling', 'cylinder', LIGHT, 'recovery, roller, release'),
  type('warm-up', 'Warm-up or cool-down', 'thermometer-sun', LIGHT, 'warmup, cooldown, drills'),
]);
