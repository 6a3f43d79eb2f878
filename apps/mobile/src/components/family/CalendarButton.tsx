import DateTimePicker from '@react-native-community/datetimepicker';
import { type Day, partsOf, toDay } from '@sherbet/core/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button, IconButton } from '../basics/Button';
import { Sheet } from '../basics/Sheet';

const NOON = 12;

/** The platform's date picker. It speaks `Date`, so days cross by their local parts, at noon. */
export function CalendarButton({ day, onPick }: { day: Day; onPick(day: Day): void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const { year, month, date } = partsOf(day);
  const picker = (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale="ko-KR"
      themeVariant="light"
      value={new Date(year, month - 1, date, NOON)}
      onDismiss={close}
      onValueChange={(_event, picked) => {
        if (Platform.OS === 'android') close();
        onPick(toDay(picked.getFullYear(), picked.getMonth() + 1, picked.getDate()));
      }}
    />
  );
  // Android's picker is its own dialog.
  const dialog =
    Platform.OS === 'android' ? (
      picker
    ) : (
      <Sheet title={t('child.birthDate')} onClose={close}>
        {picker}
        <Button
          label={t('common.done')}
          onPress={() => {
            onPick(day);
            close();
          }}
        />
      </Sheet>
    );
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('child.pickDate')}
        className="bg-mint-tint"
        onPress={open}
      />
      {isOpen && dialog}
    </>
  );
}
