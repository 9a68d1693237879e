// Every route of the API, gathered from the subjects.
import { sql } from 'kysely';
import { z } from 'zod';
import account from './account/routes.js';
import activities from './activities/routes.js';
import auth from './auth/routes.js';
import badges from './badges/routes.js';
import challenges from './challenges/routes.js';
import engagement from './engagement/routes.js';
import goal from './goal/routes.js';
import history from './history/routes.js';
import home from './home/routes.js';
import { describeApi } from './http/openapi.js';
import imports from './imports/routes.js';
import journal from './journal/routes.js';
import leaderboards from './leaderboards/routes.js';
import organisation from './organisation/routes.js';
import people from './people/routes.js';
import photos from './photos/routes.js';
import push from './push/routes.js';
import questions from './questions/routes.js';
import reports from './reports/routes.js';
import rewards from './rewards/routes.js';
import staff from './staff/routes.js';
import tasks from './tasks/routes.js';
import thrive from './thrive/routes.js';
import tracks from './tracks/routes.js';

let description;

export const routes = [
  {
    method: 'GET',
    url: '/healthz',
    summary: 'Answers 200 when the server can reach its database',
    access: 'public',
    response: z.object({ ready: z.boolean() }),
    async handler({ db }) {
      await sql`select 1`.execute(db);
      return { ready: true };
    },
  },
  {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    access: 'public',
    produces: 'application/json',
    handler: () => (description ??= describeApi(routes)),
  },
  auth,
  account,
  home,
  activities,
  history,
  imports,
  tracks,
  journal,
  questions,
  challenges,
  leaderboards,
  tasks,
  photos,
  badges,
  goal,
  rewards,
  push,
  thrive,
  engagement,
  people,
  staff,
  organisation,
  reports,
].flat();
