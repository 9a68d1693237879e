// Every kind of activity that can be logged. Saved activities name their type by id, so an id never changes.
import combat from './catalogue/combat.js';
import dance from './catalogue/dance.js';
import everyday from './catalogue/everyday.js';
import gym from './catalogue/gym.js';
import mobility from './catalogue/mobility.js';
import onFoot from './catalogue/onFoot.js';
import outdoors from './catalogue/outdoors.js';
import racket from './catalogue/racket.js';
import team from './catalogue/team.js';
import water from './catalogue/water.js';
import wheels from './catalogue/wheels.js';
import winter from './catalogue/winter.js';
import { mind, spirit } from './catalogue/mindAndSpirit.js';

const GROUPS = [
  onFoot,
  wheels,
  gym,
  mobility,
  everyday,
  water,
  team,
  racket,
  dance,
  combat,
  winter,
  outdoors,
  mind,
  spirit,
];

export const CATEGORIES = GROUPS.map(({ id, name, icon, pillar }) => ({ id, name, icon, pillar }));

export const ACTIVITY_TYPES = GROUPS.flatMap((group) => group.types);

const typesById = new Map(ACTIVITY_TYPES.map((type) => [type.id, type]));

export const activityType = (id) => typesById.get(id);
