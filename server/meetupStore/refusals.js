import { defineRefusals } from '../runtime/Refusal.js';

export const refuse = defineRefusals({
  age_condition: [403, 'Your age is outside the range that the host set.'],
  ages_reversed: [400, 'The minimum age is above the maximum age.'],
  already_joined: [409, 'You are already in this meetup.'],
  blocked_member: [409, 'Someone you blocked is in this meetup. Send `anyway` to go ahead.'],
  conditions_exclude_host: [400, 'The host must meet the conditions.'],
  conditions_exclude_member: [409, 'The conditions would exclude someone who has joined.'],
  end_in_past: [400, 'The meetup has already run for longer than that.'],
  fewer_seats_than_members: [409, 'More people than that have already joined.'],
  gender_condition: [403, 'This meetup is limited to another gender.'],
  guest_at_limit: [409, 'This person is already in 3 meetups.'],
  guest_cannot_join: [409, 'This person can no longer join.'],
  host_cannot_leave: [409, 'The host cannot leave. Cancel the meetup instead.'],
  host_only: [403, 'Only the host may do this.'],
  meetup_cancelled: [409, 'This meetup was cancelled.'],
  meetup_ended: [409, 'This meetup has ended.'],
  meetup_full: [409, 'This meetup is full.'],
  meetup_limit: [409, 'You can be in at most 3 meetups at a time.'],
  meetup_not_over: [409, 'This meetup has not ended yet.'],
  meetup_started: [409, 'This meetup has already started.'],
  meetup_unavailable: [404, 'This meetup is unavailable.'],
  neighborhood_expired: [403, 'Your neighborhood has expired. Verify it again.'],
  neighborhood_not_held: [404, 'You have not verified this neighborhood.'],
  neighborhood_required: [403, 'Verify a neighborhood first.'],
  no_blocked_guest: [409, 'No guest of this meetup is someone you blocked.'],
  not_participant: [409, 'That person is not in this meetup.'],
  not_readmitted: [403, 'You cannot join this meetup again.'],
  request_gone: [409, 'That request is no longer pending.'],
  seat_free: [409, 'A seat is free now.'],
  requests_paused: [409, 'This meetup is not taking anyone now.'],
  start_too_late: [400, 'The start must be within 7 days.'],
  start_too_soon: [400, 'The start must be at least 15 minutes from now.'],
  venue_too_far: [403, 'The venue is more than 3 km from your verified neighborhoods.'],
});

/** Throws the refusal that a function of `rules/` returned, if it returned one. */
export function enforce(code) {
  if (code) throw refuse(code);
}
