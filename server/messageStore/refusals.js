import { PHOTO_LIMITS } from '../../rules/chat.js';
import { defineRefusals } from '../runtime/Refusal.js';

export const refuseChat = defineRefusals({
  not_member: [403, 'Only members of the meetup can use its chat.'],
  chat_closed: [409, 'This chat is read-only.'],
  message_not_found: [404, 'There is no such message in this chat.'],
  not_own_message: [403, 'Only its author can do this to a message.'],
  too_many_photos: [409, `A member can send ${PHOTO_LIMITS.perMember} photos to one chat.`],
  client_id_reused: [409, 'This clientId already names another message.'],
  proposal_closed: [409, 'This proposal is closed.'],
  proposal_changes_nothing: [409, 'That is already the plan.'],
  venue_far_from_host: [400, "The place is too far from the host's verified neighborhoods."],
  arrival_not_open: [409, 'A status can be set from an hour before the start until the end.'],
});
