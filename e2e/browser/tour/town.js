import { randomUUID } from 'node:crypto';
import { REACTIONS } from '../../../rules/chat.js';
import { TEXT_LENGTH } from '../../../rules/limits.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { sampleDongs } from '../../../server/testing/sampleDongs.js';
import { reportOn, ruleOn, sendAs } from '../../../server/testing/accounts.js';
import { inChat, samplePicture } from '../../../server/testing/chatRoom.js';
import { MANGWON } from '../../../server/testing/people.js';

const longest = (field, words) => ''.padEnd(TEXT_LENGTH[field].max - 1, words) + '끝';
const PROSE = '처음 오시는 분도 환영해요. Everyone is welcome, whatever you speak. ';

export const LONGEST = {
  host: longest('nickname', '망원동밤산책좋아하는사람'),
  guest: longest('nickname', 'W'),
  applicant: longest('nickname', '주말마다한강에서달리기'),
  title: longest('title', '퇴근하고 망원시장에서 칼국수 먹고 한강까지 천천히 걸어요 '),
  unbrokenTitle: longest('title', 'W'),
  placeName: longest('placeName', '망원한강공원 서울함공원 안내센터 앞 두 번째 벤치 '),
  bio: longest('bio', PROSE),
  note: longest('hostNote', '2층 창가 자리에 빨간 모자를 쓰고 있어요. '),
  description: longest('description', PROSE),
};

/** People and meetups in every state, each text as long as the rules allow. */
export async function buildTown(server) {
  server.clock.set('2030-05-14T10:20:00+09:00');
  const inMs = (ms) => new Date(server.clock.now() + ms).toISOString();
  const person = (nickname, more) =>
    server.person({ nickname, bio: LONGEST.bio, gender: 'f', ...more });
  const neighborhoods = [MANGWON, sampleDongs().합정동];
  const host = await person(LONGEST.host, { neighborhoods });
  const guest = await person(LONGEST.guest, { neighborhoods });
  const applicant = await person(LONGEST.applicant);
  const blocked = await person('차단한사람');
  const moderator = await person('운영자', { role: 'moderator' });
  const dormant = await person('오랜만', { createdAt: new Date(0) });
  const { title, placeName, description, note } = LONGEST;
  const wordy = { title, placeName, description, placeAddress: '서울특별시 마포구 마포나루길 407' };

  const cancelled = await host.host({ title: '취소된 산책', category: 'walk' });
  await guest.join(cancelled);
  await host.post(`/api/meetups/${cancelled.id}/cancel`);

  const conditions = { minAge: 25, maxAge: 45, genderLimit: 'f', approvalRequired: true };
  const meetup = await host.host({
    ...wordy,
    ...conditions,
    category: 'restaurant',
    startAt: inMs(50 * MINUTE_MS),
    durationMin: 210,
    maxParticipants: 10,
  });
  const path = `/api/meetups/${meetup.id}`;
  for (const member of [guest, blocked]) {
    await member.join(meetup);
    await host.post(`${path}/requests/${member.id}/approve`);
  }
  await applicant.join(meetup);
  await host.patch(path, { note });
  await guest.put(`/api/blocks/${blocked.id}`);

  const full = await applicant.host({
    title: LONGEST.unbrokenTitle,
    startAt: inMs(11.75 * HOUR_MS),
    maxParticipants: 2,
    placeLat: 37.549,
    placeLng: 126.914,
  });
  await moderator.join(full);
  await host.host({ ...wordy, category: 'hobby', startAt: inMs(6 * DAY_MS) });
  // At the same place as the first, so that the map counts them in one mark.
  const exercise = await moderator.host({ title: '같은 곳에서 운동', category: 'exercise' });

  const spam = await sendAs(host, meetup, '숨겨질 메시지');
  await ruleOn(moderator, await reportOn(guest, 'message', spam), 'hide');
  await sendAs(blocked, meetup, '접힐 메시지');
  await sendAs(host, meetup, `${PROSE}https://example.com/${'long'.repeat(12)}`);
  await sendAs(guest, meetup, '네, 지금 출발해요');
  const venue = { placeName: `새 ${placeName.slice(2)}`, placeLat: 37.556, placeLng: 126.91 };
  const plan = { ...venue, clientId: randomUUID(), startAt: inMs(DAY_MS) };
  await guest.post(`${path}/proposals`, plan);
  await guest.put(`/api/chats/${meetup.id}/arrival`, { arrival: 'late' });
  await reportOn(guest, 'meetup', meetup, { reason: 'inappropriate', note: PROSE.repeat(3) });

  const people = { host, guest, applicant, blocked, moderator, dormant };
  return { ...people, meetup, full, cancelled, exercise, clock: server.clock };
}

/** Ends the town's main chat with a changed plan, a photo, reactions and a reply. */
export async function shareInChat({ host, guest, meetup }) {
  const path = `/api/meetups/${meetup.id}`;
  const [hosting, visiting] = [await inChat(host, meetup), await inChat(guest, meetup)];
  await host.patch(path, {
    durationMin: 90,
    placeName: '망원역 2번 출구',
    placeLat: 37.556,
    placeLng: 126.91,
  });
  const photo = await visiting.sendPhoto(await samplePicture(640, 480));
  for (const [index, member] of [host, guest].entries()) {
    await member.put(`${path}/messages/${photo.id}/reaction`, { emoji: REACTIONS[index] });
  }
  const { seq } = await hosting.reply(photo.id, '그 테이블이요');
  await hosting.ask('room:read', { seq });
  [hosting, visiting].forEach(({ socket }) => socket.close());
}
