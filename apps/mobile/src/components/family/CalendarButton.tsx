import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type Day, partsOf, toDay } from '@sherbet/core/calendar';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useKorean } from '../../locales/KoreanContext';
import { Button, IconButton } from '../basics/Button';
import { Sheet } from '../basics/Sheet';

const NOON = 12;

/** The platform's date picker. It speaks `Date`, so days cross by their local parts, at noon. */
export function CalendarButton({ day, onPick }: { day: Day; onPick(day: Day): void }): ReactNode {
  const t = useKorean();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const { year, month, date } = partsOf(day);
  const wheels = {
    mode: 'date',
    display: 'spinner',
    value: new Date(year, month - 1, date, NOON),
    onValueChange: (_event: unknown, picked: Date) =>
      onPick(toDay(picked.getFullYear(), picked.getMonth() + 1, picked.getDate())),
  } as const;

  const open = (): void => {
    Keyboard.dismiss();
    // Android's picker is its own dialog. As a component it would open anew, and reset, at every redraw.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(wheels);
    else setIsOpen(true);
  };

  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('child.pickDate')}
        className="bg-mint-tint"
        onPress={open}
      />
      {isOpen && (
        <Sheet title={t('child.birthDate')} onClose={close}>
          <DateTimePicker {...wheels} locale="ko-KR" themeVariant="light" />
          <Button
            label={t('common.done')}
            onPress={() => {
              onPick(day);
              close();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
