import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimeInputProps } from '@turnout/client/platform/date-time-input.ts';
import { Text } from '@turnout/client/ui/text.tsx';
import { makeStyles, useTheme } from '@turnout/client/ui/theme/theme.ts';
import { opacity, radius, sizes, space } from '@turnout/client/ui/theme/tokens.ts';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

/** The pickers take an instant, so a time needs a date. No time zone changes its clocks on this one. */
const REFERENCE_DATE = '2025-01-15';

interface PickerOptions {
  mode: DateTimeInputProps['mode'];
  value: Date;
  timeZoneName?: string;
  onValueChange: (event: unknown, date: Date) => void;
}

export const DateTimeInput = Platform.OS === 'ios' ? CompactPicker : DialogButton;

function toPickerOptions({ mode, value, onChange }: DateTimeInputProps): PickerOptions {
  if (mode === 'date') {
    // In the device's zone, so that the calendar marks the right day as today. Noon exists on every day.
    return {
      mode,
      value: parseISO(`${value}T12:00`),
      onValueChange: (_event, date) => onChange(format(date, 'yyyy-MM-dd')),
    };
  }
  // In UTC, so that the result does not depend on JavaScript and the system agreeing on an offset.
  return {
    mode,
    value: parseISO(`${REFERENCE_DATE}T${value}Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };
}

/** On iOS the picker draws its own value and opens its own popover. */
function CompactPicker(props: DateTimeInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.compactFrame, props.isInvalid && styles.invalid]}>
      <DateTimePicker
        {...toPickerOptions(props)}
        accessibilityLabel={props.label}
        display="compact"
        accentColor={colors.accent}
        themeVariant={scheme}
      />
    </View>
  );
}

/** On Android the picker is a dialog, so a button shows the value and opens it. */
function DialogButton(props: DateTimeInputProps): ReactElement {
  const styles = useStyles();
  const [{ uses24hourClock }] = useCalendars();
  const text = formatValue(props, uses24hourClock !== false);

  function openDialog(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open(toPickerOptions(props));
  }

  return (
    <Pressable
      role="button"
      aria-label={props.label}
      aria-valuetext={text}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.frame,
        props.isInvalid && styles.invalid,
        pressed && styles.pressed,
      ]}
    >
      <Text>{text}</Text>
    </Pressable>
  );
}

function formatValue({ mode, value }: DateTimeInputProps, uses24HourClock: boolean): string {
  if (mode === 'date') return format(parseISO(value), 'EEE d MMM yyyy');
  return uses24HourClock ? value : format(parseISO(`${REFERENCE_DATE}T${value}`), 'h:mm a');
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  compactFrame: { alignItems: 'flex-start', paddingHorizontal: space.xs },
  invalid: { borderColor: colors.danger },
  pressed: { opacity: opacity.pressed },
}));
