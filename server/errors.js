// The one catalogue of errors: each code's status, and a message that is fit to show to a person.
const CATALOGUE = {
  invalid: [400, 'Something in the request is not valid.'],
  wrong_code: [400, "That code isn't right. Check the email and try again."],
  unreadable_file: [400, "That file can't be read."],
  not_an_image: [400, "That file isn't a photo that we can read. Try a JPEG, PNG or WebP."],
  signed_out: [401, 'Please sign in again.'],
  no_org: [403, "Your employer hasn't added you yet."],
  forbidden: [403, "Your role doesn't allow this."],
  not_found: [404, "We couldn't find that. It may have been removed."],
  key_reused: [409, 'This Idempotency-Key was already used for a different request.'],
  already_exists: [409, 'That already exists.'],
  in_use: [409, 'That is still in use.'],
  locked: [409, "That can't be changed any more."],
  edit_conflict: [409, 'Someone else changed this while you were editing.'],
  negative_balance: [409, "You've already spent the points that this earned, so it can't be taken back."],
  day_full: [409, 'Typed entries can add up to 24 hours a day at most.'],
  session_overlap: [409, 'You already have a session at that time.'],
  question_closed: [409, "That day's question has closed."],
  sync_off: [409, 'Health sync is turned off.'],
  not_joined: [409, 'Join the challenge first.'],
  challenge_closed: [409, 'This challenge is not open.'],
  insufficient_points: [409, "You don't have enough points for this reward."],
  out_of_stock: [409, 'This reward has run out.'],
  last_admin: [409, 'An organisation needs at least one admin.'],
  too_large: [413, 'That is too large.'],
  unsupported_type: [415, 'Send the body as application/json.'],
  too_many_requests: [429, 'Too many requests. Please wait a moment.'],
  server_error: [500, 'Something went wrong on the server. Please try again.'],
  storage_unavailable: [503, "The server can't reach or write to its database. Please try again shortly."],
  mail_unavailable: [503, "The server couldn't send the email. Please try again shortly."],
  busy: [503, 'The server is busy. Please try again shortly.'],
};

export class Refusal extends Error {
  constructor(code, message, { fields, retryAfterSec, cause } = {}) {
    const [status, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, status, fields, retryAfterSec });
  }
}

export const refusal = (code, message, details) => new Refusal(code, message, details);

// `problems` maps field names to messages, as the checks in rules/ return them.
export function refuseProblems(problems, code = 'invalid') {
  const messages = Object.values(problems);
  if (messages.length > 0) throw refusal(code, messages.join(' '), { fields: problems });
}

export function found(record) {
  if (!record) throw refusal('not_found');
  return record;
}
