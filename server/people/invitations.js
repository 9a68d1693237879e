// Invitation mails. One holds no secret: it only says where to sign in.
import { chunked } from '../chunked.js';
import { found, refusal } from '../errors.js';
import { findOrganisation } from '../organisation/organisation.js';
import { findPerson, peopleOf, STATUS } from './directory.js';
import { pageByName } from './lists.js';

const MAILS_PER_REQUEST = 50;
// Fewer than the mailer's connections, so that sign-in codes never wait behind invitations.
const MAILS_AT_ONCE = 3;

const invitation = (person, company, address) => ({
  to: person.email,
  subject: `${company} invites you to Trefoil`,
  text: [
    `Hello ${person.displayName},`,
    '',
    `${company} has set you up on Trefoil, where you can look after body, mind and spirit, join challenges with colleagues and earn rewards.`,
    '',
    `Sign in with ${person.email}, in the Trefoil app or here:`,
    `${address}/app/`,
    '',
    'Taking part is up to you. Your journal, your answers, your routes and your list of activities are never shown to your employer.',
    '',
  ].join('\n'),
});

const isRefusedAddress = ({ cause }) => cause?.command === 'RCPT TO' && cause.responseCode >= 500;

// Gives a function that mails one person, and says whether the mail server took their address.
async function inviter(context) {
  const { server, request } = context;
  const { name } = await findOrganisation(context);
  const address = server.settings.publicUrl?.replace(/\/$/, '') ?? `${request.protocol}://${request.host}`;
  return async (person) => {
    try {
      await server.mailer.send(invitation(person, name, address));
      return true;
    } catch (error) {
      if (isRefusedAddress(error)) return false;
      throw error;
    }
  };
}

const setInvitedAt = (db, { id, email }, invitedAt) =>
  db.updateTable('users').set({ invitedAt }).where('id', '=', id).where('email', '=', email);

export async function invitePerson(context) {
  const { server, now, params } = context;
  const person = found(await findPerson(context, params.id));
  if (!person.active) throw refusal('locked', 'Reactivate them before inviting them.');
  const invite = await inviter(context);
  if (!(await invite(person)))
    throw refusal('invalid', `Your mail server refused ${person.email}. Check the spelling.`);
  await server.database.write((db) => setInvitedAt(db, person, now).execute());
  return findPerson(context, person.id);
}

// The person is marked first, so that two admins who send at once don't both mail them.
async function inviteOnce({ server: { database }, now }, invite, person, result) {
  const isOurs = await database.write((db) =>
    setInvitedAt(db, person, now).where('invitedAt', 'is', null).returning('id').executeTakeFirst(),
  );
  if (!isOurs) return;
  let wasSent = false;
  try {
    wasSent = await invite(person);
  } finally {
    if (!wasSent) await database.write((db) => setInvitedAt(db, person, null).execute());
  }
  if (wasSent) result.sent += 1;
  else result.refused.push(person.email);
}

export async function inviteUninvited(context) {
  const uninvited = peopleOf(context).where(STATUS, '=', 'uninvited');
  const { items, next } = await pageByName(uninvited, 'users', {
    cursor: context.body.cursor,
    limit: MAILS_PER_REQUEST,
  });
  const invite = await inviter(context);
  const result = { sent: 0, refused: [], next };
  for (const people of chunked(items, MAILS_AT_ONCE)) {
    const outcomes = await Promise.allSettled(
      people.map((person) => inviteOnce(context, invite, person, result)),
    );
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }
  return result;
}
