import { formatAge } from '@sherbet/core/age';
import { sherbetOf } from '@sherbet/core/sherbet';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../contexts/FamilyContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { useKorean } from '../../locales/KoreanContext';
import { Scoop } from '../art/Scoop';
import { AppText, Heading, SoftText } from '../basics/AppText';
import { Button, IconButton } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { LinkRow } from '../basics/Rows';
import { Sheet } from '../basics/Sheet';
import { Tap } from '../basics/Tap';
import { HEADER_SCALE, HeaderBar } from './StackPage';

function ChildPicker({ onClose }: { onClose(): void }): ReactNode {
  const t = useKorean();
  const { children, selectedChild, selectChild } = useFamily();
  const [navigation, today] = [useAppNavigation(), useToday()];
  return (
    <Sheet title={t('header.pickChild')} onClose={onClose}>
      {children.map((child) => (
        <LinkRow
          key={child.id}
          label={child.nickname}
          detail={
            formatAge(child.birthDate, today) + (child === selectedChild ? ` · ${t('header.selected')}` : '')
          }
          picture={<Scoop typeKey={child.typeKey} size={44} />}
          endIcon={child === selectedChild ? 'checkmark-circle' : null}
          onPress={() => {
            selectChild(child.id);
            onClose();
          }}
        />
      ))}
      <Button
        look="soft"
        icon="add"
        label={t('child.add')}
        onPress={() => {
          onClose();
          navigation.navigate('ChildForm');
        }}
      />
    </Sheet>
  );
}

/** Always shows whose screen this is. */
export const TabHeader = memo(function TabHeader(): ReactNode {
  const t = useKorean();
  const child = useFamily().selectedChild;
  const navigation = useAppNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const type = child?.typeKey ? sherbetOf(child.typeKey).name : t('header.noType');
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_SCALE };
  return (
    <HeaderBar>
      <View className="flex-1 flex-row pl-1">
        {child ? (
          <Tap
            aria-label={t('header.childPill', { name: child.nickname, type })}
            onPress={() => setIsPicking(true)}
            className="shrink flex-row items-center gap-2 rounded-full bg-white py-0.5 pl-2 pr-3"
          >
            <Scoop typeKey={child.typeKey} size={36} />
            <View className="shrink">
              <AppText bold size="small" {...oneLine}>
                {child.nickname}
              </AppText>
              <SoftText size="caption" className="-mt-0.5" {...oneLine}>
                {type}
              </SoftText>
            </View>
            <Icon name="chevron-down" size={16} />
          </Tap>
        ) : (
          <Heading {...oneLine}>{t('appName')}</Heading>
        )}
      </View>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        className="bg-white"
        onPress={() => navigation.navigate('Settings')}
      />
      {isPicking && <ChildPicker onClose={() => setIsPicking(false)} />}
    </HeaderBar>
  );
});
