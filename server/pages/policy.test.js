import assert from 'node:assert/strict';
import { test } from 'node:test';
import { personalColumns } from '../testing/personalColumns.js';
import { readDocuments } from './documents.js';

/** How the policy names what is stored, in English and Korean: by column of `users`, or by table. */
const NAMED_AS = [
  ['phone number', '휴대폰 번호', 'phone'],
  ['hash of your number', '단방향 해시값', 'phoneHash'],
  ['nickname', '닉네임', 'nickname'],
  ['birth date', '생년월일', 'birthDate'],
  ['gender', '성별', 'gender'],
  ['bio', '자기소개', 'bio'],
  ['photo', '프로필 사진', 'photoId photos'],
  ['language', '언어', 'language'],
  ['last use', '마지막 이용', 'lastUsedAt'],
  ['sign-up, consent', '가입·동의 시각', 'createdAt policyAcceptedAt'],
  ['sessions', '로그인 세션', 'endedSessions keptSessions endedSignUps'],
  ['wrong answers', '틀린 기록', 'birthDateMisses birthDateMissedAt'],
  ['A sign-in code is kept', '인증번호는 약', 'signInCodes'],
  ['verified neighborhoods and when', '인증 시각', 'neighborhoods newNeighborhoodTimes'],
  ['meetups that you host', '내가 연 모임', 'meetups'],
  ['your participation', '참여 기록', 'participations'],
  ['messages, reactions and votes', '메시지와 반응, 투표', 'messages'],
  ['chat photo', '채팅 사진', 'messagePhotos'],
  ['manner score', '매너 점수', 'mannerScore'],
  ['answers about who came', '내 답변', 'attendanceAnswers'],
  ['who confirmed whom', '확인해 준 기록', 'mannerRaises'],
  ['notification settings, alerts', '알림 설정, 알림 신청', 'notificationSettings seatAlerts'],
  ['device tokens', '기기 토큰', 'deviceTokens'],
  ['Notifications and the record of texts', '알림과 문자 발송 기록', 'notifications noticeTexts'],
  ['your blocks', '차단 목록', 'blocks'],
  ['request to remove a guest', '내보내기 요청', 'removalRequests'],
  ['meetup that you left', '내가 나간 모임', 'departures'],
  ['Reports, their evidence', '신고와 그 증거', 'reports'],
  ['sanctions', '제재 기록', 'status suspendedUntil moderationActions'],
  ['look-up', '조회 기록', 'moderationLookups'],
  ['a moderator hid', '숨긴 내용', 'hiddenBio bioHiddenAt photoHiddenAt'],
  ['a moderator hid', '숨긴 내용', 'hiddenNickname nicknameHiddenAt'],
  ['Delete your account', '계정을 삭제', 'deletedAt purgedAt deletionCursor'],
];
const SAYS_NOTHING_OF_THE_PERSON = ['id', 'role', 'isSample'];

const SECTIONS = [
  ['what is kept, why and for how long', '처리 목적, 항목과 보유 기간'],
  ['Who sees it', '제3자 제공'],
  ['Processors', '위탁'],
  ['how data is destroyed', '파기 절차'],
  ['Your rights', '권리와 행사 방법'],
  ['Security measures', '안전성 확보 조치'],
  ['Cookies', '자동 수집 장치'],
  ['Privacy officer', '개인정보 보호책임자'],
  ['Child safety', '아동 안전'],
];

const operatorContact = 'help$&@example.org';
const { en, ko } = await readDocuments({ operatorContact });
const missingFrom = (read, rows) =>
  [en, ko].flatMap(({ policy }, column) =>
    rows
      .map((row) => row[column])
      .filter((words) => !policy.sections.map(read).join().includes(words))
  );

test('the policy names all that the schema holds of a person, in both languages', async () => {
  const { users, ...tables } = await personalColumns();
  const named = NAMED_AS.flatMap(([, , names]) => names.split(' '));
  assert.deepEqual(
    [...named, ...SAYS_NOTHING_OF_THE_PERSON].sort(),
    [...users, ...Object.keys(tables)].sort()
  );
  assert.deepEqual(
    missingFrom(({ paragraphs }) => paragraphs, NAMED_AS),
    []
  );
});

test('it has the sections that the law and the stores ask for', () => {
  assert.deepEqual(
    missingFrom(({ title }) => title, SECTIONS),
    []
  );
});

test("it names the operator's officer and SMS provider, or else gives their contact", async () => {
  const officerOf = ({ policy }) =>
    policy.sections.find(({ title }) => title === 'Privacy officer').paragraphs[0];
  assert.equal(officerOf(en), `The operator: ${operatorContact}`);
  assert.doesNotMatch(JSON.stringify([en, ko]), /\{\w+\}/);
  const named = await readDocuments({ privacyOfficer: 'Privacy desk', smsProvider: 'Example SMS' });
  assert.equal(officerOf(named.en), 'Privacy desk');
  assert.match(JSON.stringify(named.ko.policy), /수탁자: Example SMS/);
});
