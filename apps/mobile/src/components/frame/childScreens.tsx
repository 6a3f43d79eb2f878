import { useRoute } from '@react-navigation/native';
import type { ChildOverview } from '@sherbet/core/api/home';
import type { ComponentType, ReactNode } from 'react';
import { useFamily } from '../../contexts/FamilyContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKorean } from '../../locales/KoreanContext';
import { EmptyState } from '../basics/States';
import { UnsentWrites } from '../today/UnsentWrites';
import { StackPage } from './StackPage';
import { TabPage } from './TabPage';

export interface ChildProps {
  child: ChildOverview;
}

/** A tab about the selected child. A view that keeps state about the child keys it by the child's id. */
export function SelectedChildTab({ view: ChildView }: { view: ComponentType<ChildProps> }): ReactNode {
  const t = useKorean();
  const child = useFamily().selectedChild;
  const navigation = useAppNavigation();
  if (child) return <ChildView child={child} />;
  const action = { label: t('child.add'), onPress: () => navigation.navigate('ChildForm') };
  return (
    <TabPage>
      <UnsentWrites />
      <EmptyState title={t('today.noChildTitle')} text={t('today.noChildText')} action={action} />
    </TabPage>
  );
}

/** A screen about the child that its route names, who may have been deleted on another phone. */
export function RoutedChild({
  children: draw,
}: {
  children: (child: ChildOverview) => ReactNode;
}): ReactNode {
  const t = useKorean();
  const { childId } = useRoute().params as { childId: string };
  const child = useFamily().children.find(({ id }) => id === childId);
  if (child) return draw(child);
  return (
    <StackPage title={t('child.goneTitle')}>
      <EmptyState title={t('child.goneTitle')} text={t('child.goneText')} />
    </StackPage>
  );
}
