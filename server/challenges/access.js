// Who may see, join and run a challenge.
const isFor = (challenge, person) => challenge.scope === 'company' || challenge.teamId === person.teamId;

export const mayJoin = (challenge, person) => challenge.status !== 'draft' && isFor(challenge, person);

export const mayManage = (challenge, person) =>
  person.role === 'admin' || (person.role === 'manager' && challenge.createdBy === person.id);

// `joined` matters for someone who has since moved out of the challenge's team.
export const maySee = (challenge, person, joined) =>
  challenge.orgId === person.orgId &&
  (Boolean(joined) ||
    mayJoin(challenge, person) ||
    person.role === 'admin' ||
    challenge.createdBy === person.id);

export const hasOrganiser = (challenge) =>
  challenge.creatorActive === 1 && challenge.creatorRole !== 'employee';

// Answers are written for the organiser. Admins take that place only when its holder has gone.
export const mayReadAnswers = (challenge, person) =>
  hasOrganiser(challenge) ? challenge.createdBy === person.id : person.role === 'admin';
