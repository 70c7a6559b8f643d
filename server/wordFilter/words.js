import PublishedFilter from 'badwords-ko';

const words = (text) => text.trim().split(/\s+/);

// The published list is made for comment sections. In an invitation, these are ordinary words,
// parts of them, or harmless slang.
const HARMLESS = words(`
  뚝배기 오크 김여사 노무 눈나 소추 퍄퍄 그나물에 보라니 로린 펨코 허벌 풀발 씹선 개넷 개련 꼴랑
  꼴보기 꼴뵈기 눈새 닥1 닥2 닥전 닥후 대갈 더럽네 덬 도른 뒤졌 뒤질 뒤져야 뒤져야지 뒤져요 듣보
  디질 롬들 망돌 먹금 먹끔 명존 미칀 미치누 미치ㄴ 세키 샛기 싸개 병맛 병크 빻은 빻았 삐걱 쉰내 뽄새
  뽄세 쉬버 쉬이이 스벌 ㅅ루 ㅅㅡ루 스ㄹㅜ ㅂ크 ㅅㅋ ㅂㄹ ㅂㅊ ㅁㅊ ㅉ ㅅㅌㅊ ㅇㅍㅊㅌ 시녀 십팔 앰
  은년 한년 딴년 런년 친년 이따위 이기야 절라 졸라 조온 종나 정병 자살 찍찍이 첫빠 텐덕 핑끄 후려
  후팔 극혐 찌질 찌질한 거지같 그지같 돌았나 돌았네 돌았구만 꺼져요 레기다 레기네 레친 조녜 쪼녜
  존귀 존똑 존맛 존멋 존버 존웃 존잘 존잼 존좋 존내 졸맛 졸멋 졸예 졸웃 졸잼 졸좋 쫀맛 쫀귀 존1
  아닥 입털 쪽본 발놈 시바 🚬 ㅎㅌㅊ 미친ㅋ 미친~
`);

// Coarse or dialect, but not plain abuse: "very", "a fish's head", "to stuff oneself".
const COARSE = words(`
  대가리 느그 처먹 꼬라지 와꾸 기레기 꼬추 웅앵 웅엥 디졌 디지고 뒤지겠 뒤진다 노무노무 망해라 쿰척
  까내리 글러먹 덜떨어 도라이 도랏 도랐
  존나 존.나 존1나 존ㄴ나 존낙 ㅈㄴ ㅈ.ㄴ 조낸 조온나 죠낸 죠온나 죤나 죤내 죵나 쥰나 쥰내 쥰니 젼나
`);

const ABUSE = words(`
  새끼 ㅅㄲ ㅅㅂ 등신 염병 미친놈 미친년 닥쳐 쳐맞 씹년 씹놈 씹새 개씹 개놈 개돼지 개독 찐따 틀딱
  빨갱이 베충 한남충 맘충 급식충 걸레년 니애비 느개비 깜둥이 똥꼬충 똥남아 뷩신 씨바
  좌빨 좌좀 문재앙 돌대가리 전라디언 보빨 ㅈ같 ㅈ까 ㅈ밥 ㅅ발 ㅆ발 ㅂ신 꺼져라 저능아 새낀 새꺄 새기들
  쉐끼 인간쓰레기 죽여버 똥양인 페미년 처맞 걸레같 씹충 씹돼지 씹쓰레기 같은년들 이년들 저년들 그년들
  fuck fucks fucked fucker fucking fuckin fck motherfucker bitch bitches cunt asshole assholes
  dickhead bastard whore slut faggot nigger nigga chink retard retards
`);

const SOLICITATION = words(`
  조건만남 ㅈㄱㅁㄴ ㅈㄱ만남 조건녀 조건구함 원조교제 성매매 애인대행 스폰구함 스폰녀 스폰만남
  출장안마 출장마사지 출장만남 키스방 오피걸 원나잇 섹스 섹파 쎅스 쎅파 색파구 폰섹 번섹 몸캠 초대남
  초대녀 스와핑 sex sexting fwb porn nudes blowjob sugardaddy onenightstand
`);

/** Ordinary words that hold a blocked one, or part of one. */
export const INNOCENT = words(`
  시발점 시발역 시발택시 시발자동차 낚시 스시
  택시 전시 수시 임시 역시 동시 즉시 날씨 아저씨 솜씨 마음씨 글씨 피씨 비씨 엠씨
  새끼손 새끼발 새끼줄 새끼고양 새끼강아지 새끼냥 새끼오리 새끼돼지 고양이새끼 강아지새끼 삼시새끼
  전염병 감염병 팔등신 등신대 질병 신병 유리병 물병 도라이바
  번개 무지개 찌개 조개 안개 날개 소개 공개 베개 뜨개 부침개
  창녕 창남초 섹스폰 유니섹스 쪼다가 들이닥쳐 닥쳐올
  닥쳐오 닥쳐온 닥쳐서 닥쳐야 닥쳐도 닥쳐와 닥쳐왔 부쳐 무쳐 데쳐
  책스와핑 옷스와핑 북스와핑 원나잇캠핑 원나잇백패킹
`);

const isHarmless = (word) => [...HARMLESS, ...COARSE].includes(word.replace(/\s/g, ''));

export const BLOCKED = [
  ...new PublishedFilter().options.list.filter((word) => !isHarmless(word)),
  ...ABUSE,
  ...SOLICITATION,
];
