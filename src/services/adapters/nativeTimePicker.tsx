import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getLocalTimestamp } from '../../state/localDate';
import { useTheme } from '../../theme';
import type { TimePicker } from '../timePicker';
import { createSheetTimePicker, type TimeInputProps } from './sheetTimePicker';

/** A date with no daylight-saving change, so that every time of day exists on it. */
const REFERENCE_DATE = '2001-01-10';

export function createNativeTimePicker(): TimePicker {
  return Platform.OS === 'android' ? { pickTime: openDialog } : createSheetTimePicker(TimeSpinner);
}

/** Android's component form reopens and resets on re-render; the imperative form does not. */
function openDialog(initialTime: string): Promise<string | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(initialTime),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => resolve(serializeTime(date)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

function TimeSpinner({ time, onChange }: TimeInputProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      testID="time-spinner"
      mode="time"
      display="spinner"
      themeVariant={scheme}
      value={parseTime(time)}
      onValueChange={(_event, date) => onChange(serializeTime(date))}
      style={styles.spinner}
    />
  );
}

function parseTime(time: string): Date {
  return new Date(getLocalTimestamp(REFERENCE_DATE, time));
}

function serializeTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
