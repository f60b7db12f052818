import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { localDate } from '#core/ledger/dates.js';
import { colors } from '../../theme';
import { describeDate } from '../../utils/words';
import { Button } from '../ui';

/** The platform's own date picker. `value` and `latest` are 'YYYY-MM-DD'. */
export function DateInput({ label, value, latest, onChange }) {
  const picker = {
    mode: 'date',
    value: dayjs(value).toDate(),
    maximumDate: dayjs(latest).endOf('day').toDate(),
    onValueChange: (_event, date) => onChange(localDate(date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="light"
        accentColor={colors.brandMid}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={describeDate(value)}
      aria-label={`${label}, ${describeDate(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
