import { formatWeek } from '@sherbet/core/dayText';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkRow } from '../components/basics/Rows';
import { EmptyState, NotLoaded } from '../components/basics/States';
import { StackHeader } from '../components/frame/StackPage';
import type { ScreenProps } from '../hooks/useAppNavigation';
import { usePastGuides } from '../hooks/usePastGuides';
import { useKorean } from '../locales/KoreanContext';

export function PastGuidesScreen({ navigation, route: { params } }: ScreenProps<'PastGuides'>): ReactNode {
  const t = useKorean();
  const { bottom } = useSafeAreaInsets();
  const query = usePastGuides(params.childId);
  return (
    <View className="flex-1 bg-white">
      <StackHeader title={t('guide.pastTitle')} />
      <FlashList
        data={query.data?.pages.flat()}
        keyExtractor={({ weekStart }) => weekStart}
        contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 8, paddingBottom: bottom + 8 }}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        ListEmptyComponent={
          query.data ? (
            <EmptyState title={t('guide.noPastTitle')} text={t('guide.noPastText')} />
          ) : (
            <NotLoaded query={query} />
          )
        }
        renderItem={({ item: { weekStart, title, checkInCount } }) => (
          <View className="border-b border-mist py-2">
            <LinkRow
              label={title}
              detail={t('guide.pastDetail', {
                year: weekStart.slice(0, 4),
                week: formatWeek(weekStart),
                checkIns: checkInCount,
              })}
              onPress={() => navigation.navigate('PastGuide', { ...params, weekStart })}
            />
          </View>
        )}
      />
    </View>
  );
}
