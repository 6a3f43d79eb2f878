import { followedBy } from '../words';

export const CHILD = `
  아이(?![돌스디패폰템]) <애(?![인정매교니착초써쓰플완]) 우리애 [큰작은]애 애기 아기 <딸(?![기꾹])
  딸(애|아이|내미|래미) 아들(애|내미|래미|놈|녀석)? 자식 자녀 첫째 둘째 셋째 막내 신생아 조카 손[녀주] [초중고][1-6]
  [초중고](딩|등?학생) 학년 [0-9]살 [세네섯곱덟홉열두]살 개월 돌쟁이
`;

const PARTNER = `
  남편 신랑 아내 와이프 집사람 배우자 (애|애들|아이|아이들|애기)(아빠|엄마) 동거[인남녀] 남자친구 남친 그사람 그인간
`;

export const KIN = `
  할머니 할아버지 [시친]어머[니님] 시아버[지님] 시부모님? 시댁(식구들?)? 시누이? 친정(엄마|아빠|아버지)? 이모(?![부님])
  고모(?!부) 장[모인]님?
`;

const OUTSIDER = `
  선생님? 쌤 (학원|담임|과외|학교)샘 교사 담임 원장님? 강사 코치님? 감독님? 관장님? 사범님? 과외 시터 도우미 돌보미 이모님
  기사님? 목사님? 신부님 스님 경비 사장님? 아저씨 아줌마 어른 성인 <남자(?![애아친]) 남성 삼촌 [이고]모부
  [큰새]아(빠|버지) 작은아(빠|버지) 계[부모] 새엄마 의붓.{1,3} 친척 이웃 <형부 시동생 아주버님
  (아빠|엄마|남편)의?(친구|지인|애인|남자친구|남친) 지인 교수 전도사 기사아저씨 점주 매니저
`;

const ADULT = `${KIN} ${OUTSIDER} 아빠 엄마 아버지 어머니 부모님?`;
const SIBLING = '동생 <형아? 누나 언니 오빠 쌍둥이';
const PEER = `
  (?<!아빠|엄마|남편|남자)친구들? 짝꿍 짝지 또래 (반|다른|남자|여자|같은|어떤|한|그)(애|아이)들? 동급생
`;
const BULLY = '선배들? 일진들? 형들 언니들 오빠들 누나들 상급생들? 고학년들? 무리 애들 친구들 아이들';
const NOT_A_PERSON = '캐릭터 주인공 강아지 고양이 악당 괴물 인형 로봇 선수';

export const PLAYMATE = `${SIBLING} ${PEER}`;

export const STRANGER = `
  (모르는|낯선|처음보는|어떤|웬|이상한|나이많은)(사람(?!을만나면)|어른|아저씨|남자|남성|오빠|형|언니|누나|번호|계정)
  성인(?![이용병]) 아저씨 [2-6]0대(?!.{0,4}(엄마|아빠|부모|워킹|인데|이고|라))
  [2-5][0-9]살(?!.{0,2}(엄마|아빠|인데)) (스물|서른|마흔).{0,2}살 대학생
  (채팅|게임|인터넷|온라인|[앱톡]|어플|인스타|트위터|틱톡|디스코드|디코|로블록스|제페토|sns|디엠|dm|유튜브|댓글|카페|커뮤|방송|라이브|텔레그램)(?!수업|강의).{0,6}(만난|알게|사귄|친해진|아는)
  오픈(채팅|톡|카톡) 랜덤채팅 랜챗 오챗 채팅[앱어] 랜선 익명 (다는|라는|어떤)사람이랑 누군지모[르를] 아는(오빠|삼촌)
  <상대[가방] 디엠[에으이] 나이를?속 온라인친구 넷상 인터넷친구 겜친 길드 트친 인친 게임(친구|형|오빠) (마흔|서른|쉰)살?
  어른(같|목소리|인것)
`;

export const SOMEONE_OLDER = `
  길드 ${OUTSIDER} ${STRANGER} 사촌 선배 할아버지
  (동네|옆집|윗집|아랫집|아는|교회|학원|친구|[중고]등?학생|학년)(오빠|형|누나|언니|아빠) 누[가군] 동거[인남] 엄마남자친구
  [제내]남자?친구?
`;

const AS_SUBJECT = '(이(?!랑|라[고서는]|에요|한테)|가|께서|[은는]|이라는사람이)';
const AS_OBJECT =
  '([을를]|한테|에게|보고|더러|까지|의?(뺨|머리|얼굴|등(?![원교])|이마|볼|다리|발|엉덩이|종아리|팔|목|배|손|입|귀|멱살|몸|허벅지|따귀))';
const AS_AGENT = '(한테|에게|께(?!서))';

export const SOMEONE_ELSE = `${SOMEONE_OLDER} ${followedBy(`${PARTNER} ${PEER} ${BULLY} 아빠 오빠 누나 <형아?`, AS_SUBJECT)}`;

export const SUBJECTS = {
  writer: '<[제내]가 <[저나][는도] <난(?![리감처간동폭다])',
  partner: followedBy(PARTNER, `(${AS_SUBJECT}|.{0,2}술)`),
  adult: followedBy(ADULT, AS_SUBJECT),
  child: followedBy(`${CHILD} ${SIBLING}`, `(들|짜리)?(${AS_SUBJECT}|인데|끼리)`),
  peer: followedBy(`${PEER} ${BULLY}`, AS_SUBJECT),
  other: followedBy(NOT_A_PERSON, AS_SUBJECT),
};

export const OBJECTS = {
  parent: `${followedBy(`<[저나제내] (?<![애들이])(엄마|아빠) 할머니 선생님 ${PARTNER}`, AS_OBJECT)} <[절날](?![대마씨])`,
  child: `${followedBy(CHILD, `들?${AS_OBJECT}`)} <앨 <애(?=때[리려]~|패)`,
  playmate: `${followedBy(`${PLAYMATE} ${NOT_A_PERSON}`, `(${AS_OBJECT}|(?=때[리려]~))`)} 서로`,
};

export const AGENTS = {
  partner: followedBy(PARTNER, AS_AGENT),
  adult: followedBy(ADULT, AS_AGENT),
  bully: followedBy(BULLY, AS_AGENT),
  playmate: followedBy(`${CHILD} ${SIBLING} 친구`, AS_AGENT),
};

/** What a child did that set an adult off. */
export const PROVOCATION = `
  말을?(너무|하도)?안[듣들] 운다고 울(어서|길래|면|때마다|었다고|음을안) 안(그[치쳐]~|[자잔잤먹]|[하해]~다고) 거짓말
  대[들든] 말대[꾸답] 숙제 성적 시험 틀[리려]~ [흘쏟][려렸린았] 오줌 실수 떼를?[써쓰쓴] 시끄럽 잘못 못[하해]~다고 보채~
  칭얼 징징 [는한운했었았]다고 앞에서
`;

export const AFTERTHOUGHTS = {
  partner: followedBy(PARTNER, '[이가]$'),
  adult: followedBy(ADULT, '[이가]$'),
  child: followedBy(CHILD, '[이가]$'),
};

export const PARTNER_NAMED = `${PARTNER} 아빠가.{0,8}엄마`;
export const ADULT_NAMED = `${SUBJECTS.partner} ${SUBJECTS.adult}`;
