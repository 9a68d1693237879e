// The one hook that every API request passes: who is calling, may they, and how often.
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { bearerToken, findCaller } from '../auth/sessions.js';
import { refusal } from '../errors.js';

export function createGuard(server) {
  const limiter = new RateLimiterMemory({ points: server.settings.requestsPerMinute, duration: 60 });
  const tooMany = ({ msBeforeNext }) => {
    const limit = `The limit is ${limiter.points} requests a minute. Please wait a moment.`;
    throw refusal('too_many_requests', limit, { retryAfterSec: Math.ceil(msBeforeNext / 1000) });
  };

  return async function guard(request) {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const me = await findCaller(server, bearerToken(request));
    if (access && !access.includes(me.role)) throw refusal('forbidden');
    await limiter.consume(me.id).catch(tooMany);
    request.me = me;
  };
}
