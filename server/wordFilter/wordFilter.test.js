import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createWordFilter } from './wordFilter.js';

const blockedWordsIn = createWordFilter();

// Model-labelled. The part between « and » is the word that the refusal names.
const REFUSED = `
  «시발» 아무나 와라 | 완전 «시발» | «시 발» 진짜 | «씨.발»놈들 | «시1발» | «ㅅㅂ» 심심해 | «ㅅ ㅂ»
  «ㅅㅣ바ㄹ» | «병 신» 모임 | «ㅄ»들만 | «개 새 끼» | «개 새끼»야 | what the «FUCK»
  «f u c k» you | «조건만남» 구해요 | «조 건 만 남» | «조건 만남»해요 | «원나잇» 하실 분 | «섹.파» 구함
  «010-1234-5678» | 연락은«01012345678»로 | «010 1234 5678» | «0 1 0 1 2 3 4 5 6 7 8» | «010.1234.5678»
  «+82 10-1234-5678» | «공일공 일이삼사 오육칠팔» | «o1o-1234-5678» | «공1공에 1234에 5678» | «02-123-4567»
  «오픈채팅» 오세요 | «오픈 카톡»방 | https://«open.kakao.com»/o/abc | «t.me/»abc | «텔레그램» 문의
  «카톡 아이디» 알려드려요 | «카톡 abc123» | «카.톡: hello_1» | «카톡으로 연락» 주세요 | «라인 id» abc
  «텔레 @abcd» | «add me on whatsapp» | «dm 주세요»`;

const ORDINARY = `
  시발점에서 만나요 | 시바견 산책 | 다시 발표 준비 | 3시 발산역 | 7시 발 기차 | 여섯시 발레 | 택시 발권
  새끼손가락 걸고 | 새끼 고양이 보러 가요 | 뚝배기 불고기 | 오크통 와인바 | 노무사 스터디 | 존맛 떡볶이
  전염병 다큐 보기 | 소주 한 병 신나게 | 맥주 2병 신청 | 설빙신촌점 | 대갈비 | 김치찌개 같이 먹어요
  번개같이 모여요 | 찌개같은 국물 | 강아지 개 같이 산책 | 십팔번 노래 | 이기야 하겠어요 | 앰프 가져가요
  Essex pub | sextet jazz night | Scunthorpe fans | class assignment | 카톡 없이 앱에서 얘기해요
  오픈채팅은 안 해요 | 카톡 연락 금지 | 카카오프렌즈 앞 | 인라인 추가 모집 | 온라인 아이디어 회의 | 텔레비전 보기
  https://map.kakao.com/?q=1 | 2027.01.06 19:00~21:00 | 01/07 10:00-12:00 | 회비 10,000~15,000원
  월드컵로 101-1234 | 1500-2000원 | line dance | 조건 없이 만남 | 섹스폰 연습
  시험이 닥쳐서 공부해요 | 책 스와핑 | 원나잇 캠핑 | 3번 라인으로 오세요`;

const entriesOf = (list) => list.trim().split(/ \| |\n +/);

test('abuse, solicitation and contacts are named, however they are spaced and spelled', () => {
  const entries = entriesOf(REFUSED);
  assert.deepEqual(
    entries.map((entry) => blockedWordsIn(entry.replace(/[«»]/g, ''))[0]),
    entries.map((entry) => entry.match(/«(.*)»/)[1])
  );
  assert.deepEqual(blockedWordsIn('시\u200b발 ｆｕｃｋ'), ['시발', 'fuck']);
});

test('ordinary words that hold a bad one pass', () => {
  assert.deepEqual(entriesOf(ORDINARY).flatMap(blockedWordsIn), []);
});

test('no ordinary words around it hide a word, whatever parts its letters', () => {
  const ordinary = fc.constantFrom(...entriesOf(ORDINARY));
  const word = fc.constantFrom('씨발', '병신', '조건만남', '오픈채팅', '01098765432');
  const gap = fc.constantFrom('', ' ', '.', '_', '*', ' ~', '\u200b', '\u3164');
  fc.assert(
    fc.property(ordinary, word, gap, ordinary, (before, letters, between, after) => {
      return blockedWordsIn(`${before} ${[...letters].join(between)} ${after}`).length > 0;
    }),
    { seed: 27, numRuns: 500 }
  );
});

test("the operator's words count, and one with digits does not block its letters alone", () => {
  const withOwn = createWordFilter(['다단계', 'Bet365']);
  assert.deepEqual(withOwn('다 단 계 설명회, BET365'), ['다 단 계', 'bet365']);
  assert.deepEqual(withOwn('I bet you like it'), []);
});
