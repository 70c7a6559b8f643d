import { HOUR_MS } from '../../../rules/time.js';
import { reportOn, ruleOn } from '../../../server/testing/accounts.js';
import { LONGEST } from './town.js';

export const SAFETY_TOURS = {
  async 'getting out'(open, { guest, meetup }) {
    const { page, tap, check, peek } = await open({ as: guest, path: `/m/${meetup.id}/chat` });
    await peek('way-out', 'safety.sheet.open', 'safety.sheet.call');
    await guest.post(`/api/meetups/${meetup.id}/leave`);
    await tap('safety.left.open');
    await check('left-members', 'safety.left.host');
    await tap('safety.left.lines.tab', 'radio');
    await check('left-messages', 'safety.left.reveal');
    await page.goto('/me/meetups');
    await page.getByRole('radio').last().click();
    await check('left-list', LONGEST.title);
  },

  async 'meeting someone blocked'(open, { guest, blocked, exercise }) {
    await blocked.join(exercise);
    const { tap, check } = await open({ as: guest, path: `/m/${exercise.id}` });
    await tap('meetup.actions.join');
    await check('join-anyway', 'meetup.confirm.joinBlocked.title');
    await tap('meetup.confirm.joinBlocked.action');
    await check('detail-blocked', 'meetup.blocked.ask');
  },

  async 'after the end'(open, { guest, clock }) {
    clock.advance(5 * HOUR_MS);
    const { check, peek } = await open({ as: guest });
    await check('home-attendance', 'safety.attendance.all');
    await peek('absences', 'safety.attendance.notAll', 'safety.attendance.who');
  },

  async moderating(open, { moderator, guest, applicant }) {
    await ruleOn(moderator, await reportOn(guest, 'user', applicant), 'suspend');
    const { page, tap, type, check, peek } = await open({ as: moderator, path: '/me' });
    await tap('account.screens.Moderation');
    await check('moderation', 'safety.moderation.actions.ban');
    await peek('ruling', 'safety.moderation.actions.suspend', 'safety.moderation.reasonTold');
    await tap('safety.moderation.decided.tab', 'radio');
    await check('moderation-decided', 'safety.moderation.actions.undo');
    await tap('safety.moderation.people.tab', 'radio');
    await type('safety.moderation.people.label', applicant.nickname);
    await tap('safety.moderation.people.search');
    await check('moderation-people', applicant.nickname);
    await page.goto(`/moderation/u/${applicant.id}`);
    await check('moderation-record', 'safety.moderation.record.meetups');

    const suspended = await open({ as: applicant });
    await suspended.check('suspended', 'safety.sanctions.suspend.title');
  },
};
