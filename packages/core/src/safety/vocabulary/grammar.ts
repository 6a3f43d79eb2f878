/** Endings and verbs that quote somebody else. */
export const REPORTED = `
  [싶했았었겠한는간온준난린싫없있않들겠좋낫같진친긴킨힌른본산잔낸쓴운렸졌쳤겼왔갔봤줬댔]대 [다라냐자](고|는|며|면서|네요|길래|더|던|구)
  [달으하오내말]래 하면서 [나자]재 [거이]래 싶어[해하]~ 적[혀어었] 써[놨있놓져] 검색 일기 입에달 이말을 이러[더네]
`;

/** Directly after a sign. Doubt (아니겠죠) and somebody else's denial (아니라는데) do not count. */
export const DENIED = `
  지(는|도|를)?(않|말[라고아자]|마[라세]) 면안[돼된되] (한|해본|본)?적[은이도]?(한번도|전혀)?없
  [은는]?[건게](절대|전혀)?아[니닌](?!겠|라[는고]|래|지|[었가])
  (까지|정도)?[은는](절대|전혀)?아[니닌](?!겠|라[는고]|래|지|[었가]) 기싫 없이(?=훈육|키)
  [는은]?(건|게|것은|거는)(절대)?(안[돼된되]|나[쁘쁜빠])
`;

export const REPEATED = `
  매일 맨날 날마다 계속 자꾸 매번 반복 지속 상습 수시로 툭하면 걸핏하면 [달주년일칠기]째 내내 때마다 시간마다 여러번 몇달 몇번이나
  밤마다 하루종일 부터
`;

export const FICTION = `
  게임 캐릭터 드라마 영화 만화 웹툰 소설 동화 그림책 애니 주인공 좀비 공룡 역사 위인 뉴스 역할놀이 마인크래프트
`;

/** Looks like a quotation, but is the writer thinking. */
export const OWN_THOUGHT = '[다라]는(생각|마음|충동) 단생각';
