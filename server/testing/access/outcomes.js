export const ok = 'ok';
export const anyone = { others: ok };
export const accounts = {
  signedOut: 'signed_out',
  noProfile: 'profile_required',
  banned: 'banned',
  deleted: 'account_deleted',
  others: ok,
};
export const active = (outcomes) => ({ ...outcomes, suspended: 'suspended' });
export const unblocked = { ...accounts, blocked: 'meetup_unavailable' };
export const seated = { ...accounts, member: ok, host: ok, suspended: ok, others: 'not_member' };
export const hostOnly = { ...unblocked, host: ok, others: 'host_only' };
export const moderators = active({ ...accounts, moderator: ok, others: 'moderators_only' });

export const toMembers = { host: 'name', fellowGuest: 'name' };
