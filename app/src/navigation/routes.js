// Every screen outside the tabs and sign-in, gathered from the areas.
import account from '../screens/account/routes';
import admin from '../screens/admin/routes';
import badges from '../screens/badges/routes';
import challenges from '../screens/challenges/routes';
import gps from '../screens/gps/routes';
import health from '../screens/health/routes';
import history from '../screens/history/routes';
import journal from '../screens/journal/routes';
import log from '../screens/log/routes';
import manager from '../screens/manager/routes';
import mind from '../screens/mind/routes';
import question from '../screens/question/routes';
import rewards from '../screens/rewards/routes';
import sync from '../screens/sync/routes';
import thrive from '../screens/thrive/routes';

export default [
  account,
  admin,
  badges,
  challenges,
  gps,
  health,
  history,
  journal,
  log,
  manager,
  mind,
  question,
  rewards,
  sync,
  thrive,
].flat();
