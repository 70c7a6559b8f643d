import { centerOf } from '../../../rules/distance.js';
import { sampleDongs } from '../../../server/testing/sampleDongs.js';
import { setFix } from '../support/browser.js';
import { weakLine } from '../support/chatRoom.js';
import { HOME } from '../support/nearby.js';
import { SAFETY_TOURS } from './safetyTours.js';
import { LONGEST, shareInChat } from './town.js';

/** Together they stop at every screen and sheet. Each gets `open`, which makes a visitor, and the town. */
export const TOURS = {
  async 'signing up'(open) {
    const { page, tap, type, check } = await open({ permissions: [] });
    await check('welcome', 'auth.demo.title');
    await type('auth.phone', '010-2222-0002');
    await tap('auth.sendCode');
    await check('code', 'auth.codeSent');
    await type('auth.code', '000000');
    await tap('auth.profile.continue');
    await check('profile-errors', 'errors.adult_confirmation_required');
    await type('auth.profile.nickname', LONGEST.host);
    await type('auth.profile.birthDate', '19950302');
    for (const box of await page.getByRole('checkbox').all()) await box.check();
    await tap('auth.profile.continue');
    await check('verify-denied', 'nearby.verify.openSettings');
    await tap('nearby.verify.openSettings');
    await check('verify-browser', 'nearby.verify.browserTitle');
    await setFix(page, HOME);
    await tap('common.retry');
    await check('verify', 'nearby.verify.valid');
    await tap('common.back');
    await check('home-unverified', 'nearby.nudge.unverified');
    await tap('common.tabs.Chats', 'tab');
    await check('chats-empty', 'chat.list.emptyTitle');
  },

  async 'coming back'(open, { dormant }) {
    const { tap, type, check, peek } = await open({});
    await type('auth.phone', dormant.phone);
    await tap('auth.sendCode');
    await type('auth.code', '000000');
    await check('owner', 'auth.owner.title');
    await peek('owner-afresh', 'auth.owner.notMe', 'auth.owner.afresh.title');
  },

  async browsing(open, { guest, full }) {
    const { page, tap, check, peek } = await open({ as: guest, fix: HOME });
    await check('home', LONGEST.title);
    await tap('news.title');
    await check('updates-seen', 'news.title');
    await tap('common.back');
    await peek('home-scope', 'nearby.scope.switch', 'nearby.scope.manage');
    await tap('nearby.filters.upcoming', 'radio');
    await check('home-upcoming', LONGEST.title);
    await tap('common.categories.drinks');
    await check('home-empty', 'nearby.list.empty');
    await tap('common.categories.all');
    await tap('nearby.filters.today', 'radio');
    await tap('common.tabs.Map', 'tab');
    await check('map', 'nearby.map.sample');
    await peek('map-cluster', 'nearby.map.cluster_other', LONGEST.title);
    await tap('common.tabs.Home', 'tab');
    await page.context().setOffline(true);
    await check('home-offline', 'common.offline');
    await page.context().setOffline(false);
    await tap(full.title);
    await check('detail-full', 'errors.meetup_full');
    await tap('common.more');
    await peek('report', 'meetup.detail.report', 'safety.sheet.call');
  },

  async hosting(open, { host, meetup }) {
    const { page, tap, type, check, peek } = await open({ as: host, path: `/m/${meetup.id}` });
    await check('detail', 'meetup.actions.openChat');
    await peek('detail-menu', 'common.more', 'meetup.detail.removeMember');
    await tap('common.more');
    await peek('detail-guests', 'meetup.detail.removeMember', LONGEST.guest);
    await tap('common.more');
    await peek('detail-cancel', 'meetup.confirm.cancel.action', 'meetup.confirm.cancel.title');
    await tap('meetup.requests.title');
    await check('requests', 'meetup.requests.approve');
    await page.goto(`/meetup-form?meetupId=${meetup.id}`);
    await check('form-edit', 'meetup.form.note');
    await page.goto('/');
    await tap('nearby.create');
    await check('form', 'meetup.form.category');
    await peek('form-time', /\d:\d\d/, 'meetup.time.window');
    await tap('meetup.venue.choose');
    await type('meetup.venue.searchLabel', '커피');
    await check('form-search', 'meetup.venue.outOfRange');
    await tap('meetup.venue.pin', 'radio');
    await check('form-pin', 'meetup.venue.publicPlace');
    await page.keyboard.press('Escape');
    await type('meetup.form.title', '짧음');
    await tap('meetup.form.create');
    await check('form-errors', 'meetup.venue.required');
    await peek('form-discard', 'common.back', 'common.discard.title');
  },

  async chatting(open, { host, guest, meetup, cancelled }) {
    const { page, tap, text, check, peek } = await open({ as: guest });
    await tap('common.tabs.Chats', 'tab');
    await check('chats', 'chat.list.past');
    await tap(meetup.title);
    await check('chat', 'chat.blocked');
    await peek('chat-plan', LONGEST.note, 'chat.plan.title');
    await peek('chat-members', 'chat.members.open', 'chat.members.mute');
    await tap('chat.planning.open');
    await peek('chat-propose', 'chat.planning.time', 'chat.proposal.explanation');
    await text('네, 지금 출발해요').click({ button: 'right' });
    await check('chat-message-menu', 'chat.copy');
    await page.goto(`/m/${cancelled.id}/chat`);
    await check('chat-closed', 'chat.readOnly.cancelled');

    const { beforeLoad } = weakLine();
    const hosting = await open({ as: host, path: `/m/${meetup.id}/chat`, beforeLoad });
    await hosting.check('chat-host', 'chat.proposal.confirm');
    await hosting.tap('chat.planning.open');
    await hosting.peek('chat-note', 'chat.note.title', 'chat.note.hint');
    await hosting.type('chat.message', LONGEST.bio);
    await hosting.tap('chat.send');
    await hosting.text('chat.sending').waitFor();
    await hosting.page.clock.fastForward(30_000);
    await hosting.check('chat-failed', 'chat.notSent');
  },

  async sharing(open, town) {
    const { host, meetup } = town;
    await shareInChat(town);
    const { tap, text, check, peek } = await open({ as: host, path: `/m/${meetup.id}/chat` });
    await check('chat-shared', 'chat.system.planChanged');
    await peek('chat-photo', 'chat.photo.from', LONGEST.guest);
    await peek('chat-reactions', 'chat.reactions.counts', 'chat.reactions.title');
    await peek('chat-photo-source', 'chat.photo.send', 'chat.photo.camera');
    await text('그 테이블이요').click({ button: 'right' });
    await check('chat-own-menu', 'chat.note.fromMessage');
    await tap('chat.reply.action');
    await check('chat-replying', 'chat.reply.to');
  },

  async 'my page'(open, { guest, host }) {
    const { page, tap, check, peek } = await open({ as: guest });
    await tap('common.tabs.MyPage', 'tab');
    await check('my-page', 'account.delete.action');
    await peek('delete', 'account.delete.action', 'account.delete.title');
    const screens = {
      ProfileForm: 'auth.profile.nickname',
      Neighborhoods: 'nearby.neighborhoods.intro',
      MyMeetups: LONGEST.title,
      NotificationSettings: 'news.settings.meetups.title',
      BlockedUsers: 'safety.block.unblock',
      Policy: 'vuski/admdongkor',
    };
    for (const [screen, shows] of Object.entries(screens)) {
      await tap(`account.screens.${screen}`);
      await check(`my-${screen}`, shows);
      await tap('common.back');
    }
    await page.goto(`/u/${host.id}`);
    await check('profile', 'safety.block.action');
    await peek('profile-block', 'safety.block.action', 'safety.sheet.call');
  },

  async 'dead ends'(open, { applicant, guest, meetup }) {
    const { page, check } = await open({ as: applicant, path: `/m/${meetup.id}` });
    await check('detail-pending', 'meetup.detail.waiting');
    await page.goto(`/m/${meetup.id}/chat`);
    await check('chat-gone', 'chat.gone.title');
    await page.goto(`/m/${guest.id}`);
    await check('detail-unavailable', 'meetup.detail.unavailable');
    // In the server's own shape: any other answer reads as a proxy's, and so as being offline.
    const json = { error: { code: 'server_error', message: 'Something went wrong.' } };
    await page.route('**/api/blocks*', (route) => route.fulfill({ status: 500, json }));
    await page.goto('/me/blocked');
    await check('error', 'common.errorTitle');

    const moving = await open({ as: guest, path: '/verify', fix: centerOf(sampleDongs().연남동) });
    await moving.peek('verify-replace', 'nearby.verify.verify', 'nearby.verify.replaceTitle');
  },

  async 'ways on'(open, { guest, moderator, meetup, full, cancelled }) {
    await moderator.host({ title: LONGEST.unbrokenTitle });
    await moderator.post(`/api/meetups/${full.id}/leave`);
    const asking = await open({ as: moderator, path: `/m/${meetup.id}` });
    await asking.check('detail-clash', 'meetup.clash');
    await asking.peek('request-line', 'meetup.request.addNote', 'meetup.request.hint');

    const { page, tap, type, check, peek } = await open({ as: guest, path: '/me/neighborhoods' });
    await peek('alert', 'nearby.alert.ask', 'nearby.alert.hint');
    await page.goto(`/m/${cancelled.id}`);
    await tap('meetup.hostAgain');
    await check('form-again', 'meetup.form.category');
    await type('meetup.form.title', LONGEST.title);
    page.once('dialog', (dialog) => dialog.accept());
    await page.reload();
    await check('form-draft', 'meetup.form.draftRestored');
  },

  async 'catching up'(open, { host, guest, meetup }) {
    const path = `/api/meetups/${meetup.id}`;
    await host.patch(path, { durationMin: 150, placeLat: meetup.placeLat + 0.001 });
    await host.patch(path, { placeName: '옆 가게' });
    const { page, check } = await open({ as: guest, withBanners: true });
    await check('banner', 'news.count_other');
    await host.delete(`${path}/participants/${guest.id}`);
    await page.goto('/updates');
    await check('updates', 'safety.left.open');
  },

  ...SAFETY_TOURS,
};
