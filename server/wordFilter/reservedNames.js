import unhomoglyph from 'unhomoglyph';

// Look-alikes that Unicode's table of confusables lacks.
const [FANCY, PLAIN] = ['ᴀʙᴄᴅᴇꜰɢʜɪʟᴍɴᴏᴘʀꜱᴛᴜʏ@43$57!', 'abcdefghilmnoprstuyaaessti'];

/** The same for any two names that look alike. */
function skeletonOf(name) {
  const letters = Array.from(name.normalize('NFKD'), (one) => PLAIN[FANCY.indexOf(one)] ?? one);
  // The table goes by case, and takes a capital I for an l.
  return unhomoglyph(unhomoglyph(letters.join('')).toLowerCase())
    .replaceAll('i', 'l')
    .replace(/\P{L}/gu, '');
}

const anyOf = (words) => `(?:${words.trim().split(/\s+/).map(skeletonOf).join('|')})`;

const ROLE = anyOf(`
  번개 운영 운영자 운영진 관리자 관리팀 관리인 고객센터 고객지원 상담원 안전센터 신고센터 보안팀 시스템
  공지 공지사항 공식 알림 어드민 스태프 스탭 모더레이터 탈퇴 탈퇴한 삭제된 알수없음
  beongae admin admins administrator staff moderator moderators mod system support helpdesk official
  operator notice deleted customerservice
`);
const FILLER = anyOf(
  '팀 님 봇 앱 계정 회원 사용자 유저 총 부 입니다 the team bot app user member account customer'
);
const STAFF_NAME = new RegExp(`^${FILLER}*${ROLE}(?:${ROLE}|${FILLER})*$`);

const SAMPLE_MARK = /[\p{Ps}<](샘플|sample)[\p{Pe}>]*$/u;
const TRAILING_SIGNS = /\P{L}+$/u;
const LEADING_SIGNS = /^\P{L}+/u;

/** Whether a nickname as a whole passes for the service, its staff, or a mark that the app sets. */
export function isReservedName(nickname) {
  const name = nickname.normalize('NFKC');
  // A digit or sign may stand for a letter ("4dmin") or only adorn the name ("admin1").
  const untrailed = name.replace(TRAILING_SIGNS, '');
  const readings = [
    name,
    untrailed,
    untrailed.replace(LEADING_SIGNS, ''),
    name.replace(/\P{L}/gu, ''),
  ];
  return (
    SAMPLE_MARK.test(name.toLowerCase().replace(/\s/g, '')) ||
    readings.some((reading) => STAFF_NAME.test(skeletonOf(reading)))
  );
}
