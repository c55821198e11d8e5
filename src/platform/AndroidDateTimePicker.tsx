import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type FC } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { DateTimePickerProps } from '@/types/services';

/** Opens the system's date dialog or time dialog once, when it mounts. */
const AndroidDateTimePicker: FC<DateTimePickerProps> = ({
  mode,
  wallClockMs,
  onConfirm,
  onCancel,
}) => {
  const { uses24HourClock } = useServices().locale;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(wallClockMs),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(date.getTime()),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
};

export default AndroidDateTimePicker;
