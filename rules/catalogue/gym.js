// Strength and cardio training.
import { adapted, category, LIGHT, MODERATE, PER_500_M, SPEED, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'gym', name: 'Gym & cardio', icon: 'dumbbell' }, [
  type('gym', 'Gym workout', 'dumbbell', MODERATE, 'health club, fitness, personal training, pt'),
  type('strength-training', 'Strength training', 'biceps-flexed', LIGHT, 'weights, resistance, dumbbells, machines, leg day'),
  type('hiit', 'HIIT', 'flame', VIGOROUS, 'high intensity interval training, intervals, hit, tabata, burpees'),
  adapted('seated-strength', 'Seated strength', 'person-sitting', 'strength-training', 'chair weights, upper body'),
  type('weightlifting', 'Weightlifting', 'weight', MODERATE, 'lifting, powerlifting, barbell, deadlift, bench press, bodybuilding'),
  adapted('para-powerlifting', 'Para powerlifting', 'weight', 'weightlifting', 'adaptive lifting'),
  type('calisthenics', 'Calisthenics', 'person-arms-spread', LIGHT, 'bodyweight, push ups, press ups, pull ups, squats'),
  type('core-training', 'Core training', 'target', LIGHT, 'abs, plank, sit ups, crunches'),
  type('functional-training', 'Functional training', 'boxes', MODERATE, 'suspension, trx, sandbag, medicine ball, sled'),
  type('cross-training', 'Cross training', 'shuffle', VIGOROUS, 'crossfit, wod, hyrox, metcon'),
  type('circuit-training', 'Circuit training', 'repeat', MODERATE, 'circuits, stations'),
  type('kettlebells', 'Kettlebells', 'weight', VIGOROUS, 'swings, girevoy'),
  type('resistance-bands', 'Resistance bands', 'infinity', LIGHT, 'elastic, tubes, loops'),
  type('boot-camp', 'Boot camp', 'whistle', MODERATE, 'military fitness, outdoor class'),
  type('exercise-class', 'Exercise class', 'users', MODERATE, 'group fitness, studio, bodypump'),
  type('cardio', 'Cardio workout', 'heart-pulse', MODERATE, 'mixed cardio, conditioning, home workout'),
  type('aerobics', 'Aerobics', 'activity', VIGOROUS, 'keep fit, jazzercise'),
  adapted('seated-aerobics', 'Seated aerobics', 'person-sitting', 'aerobics', 'chair exercise, chair cardio'),
  type('step-aerobics', 'Step aerobics', 'stairs-arrow-up-right', VIGOROUS, 'step class, step training'),
  type('elliptical', 'Elliptical', 'orbit', MODERATE, 'cross trainer', SPEED),
  adapted('arm-ergometer', 'Arm ergometer', 'rotate-cw', 'elliptical', 'arm crank, upper body cycle'),
  type('rowing-machine', 'Rowing machine', 'gauge', MODERATE, 'erg, indoor rowing, rower', PER_500_M),
  type('ski-machine', 'Ski machine', 'gauge', MODERATE, 'skierg', PER_500_M),
  type('stair-machine', 'Stair machine', 'stairs-arrow-up-right', VIGOROUS, 'stepper, stairmaster, stepmill'),
  type('jump-rope', 'Skipping', 'lasso', VIGOROUS, 'jump rope, double unders'),
  type('trampolining', 'Trampolining', 'circle-bounce', LIGHT, 'rebounder, bouncing'),
  type('gymnastics', 'Gymnastics', 'ribbon', LIGHT, 'tumbling, acrobatics, rings'),
]);
