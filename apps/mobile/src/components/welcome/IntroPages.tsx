import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKorean } from '../../locales/KoreanContext';
import { COLUMN_WIDTH, HUES } from '../../styles/tokens';
import { RatingFace } from '../art/Face';
import { Scoop } from '../art/Scoop';
import { AppText, Heading } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Hexagon } from '../hexagon/Hexagon';

const EXAMPLE = {
  leadership: 55,
  sociability: 70,
  creativity: 90,
  inquisitiveness: 65,
  perseverance: 45,
  empathy: 85,
};
const PAGES = ['scoop', 'hexagon', 'evenings'] as const;

function Figure({ page }: { page: (typeof PAGES)[number] }): ReactNode {
  const t = useKorean();
  if (page === 'scoop') return <Scoop typeKey="creativity_empathy" size={190} />;
  if (page === 'hexagon') return <Hexagon isStill scores={EXAMPLE} name={t('welcome.example')} width={236} />;
  return (
    <View className="w-[190px] flex-row flex-wrap justify-center gap-3">
      <RatingFace rating={5} fill={HUES.lemon.fill} size={84} />
      <RatingFace rating={3} fill={HUES.mint.fill} size={84} />
      <RatingFace rating={4} fill={HUES.berry.fill} size={84} />
    </View>
  );
}

export function IntroPages({ onDone }: { onDone(): void }): ReactNode {
  const t = useKorean();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const pager = useRef<ScrollView>(null);
  const [place, setPlace] = useState(0);
  const advance = (): void => {
    if (place === PAGES.length - 1) return onDone();
    pager.current?.scrollTo({ x: (place + 1) * width, animated: false });
    setPlace(place + 1);
  };

  return (
    <>
      <ScrollView contentContainerClassName="grow pt-3">
        <Button
          look="plain"
          label={t('welcome.skip')}
          onPress={onDone}
          className="mr-4 self-end rounded-full bg-white"
        />
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setPlace(Math.round(nativeEvent.contentOffset.x / width))}
          className="shrink-0 grow"
          contentContainerClassName="items-center"
        >
          {PAGES.map((page, index) => (
            <View
              key={page}
              aria-hidden={index !== place}
              className="items-center justify-center gap-3 px-6 py-4"
              style={{ width }}
            >
              <View className="mb-4 h-[280px] w-[280px] items-center justify-center rounded-full bg-white">
                <Figure page={page} />
              </View>
              <Heading size="page" className="text-center">
                {t(`welcome.pages.${page}.title`)}
              </Heading>
              <AppText className="text-center">{t(`welcome.pages.${page}.text`)}</AppText>
            </View>
          ))}
        </ScrollView>
      </ScrollView>
      <View className="gap-4 px-5 pb-5 pt-2">
        <View className="flex-row justify-center gap-2">
          {PAGES.map((page, index) => (
            <View
              key={page}
              className={`h-2 rounded-full ${index === place ? 'w-7 bg-main' : 'w-2 bg-white'}`}
            />
          ))}
        </View>
        <Button label={t(place === PAGES.length - 1 ? 'welcome.start' : 'common.next')} onPress={advance} />
      </View>
    </>
  );
}
