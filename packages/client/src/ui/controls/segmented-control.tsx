import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius, space } from '../theme/tokens.ts';
import type { OptionValue, SingleChoiceProps } from './option.ts';
import { Touchable } from './touchable.tsx';

const SEGMENT_INSET = 3;

/** For two to four options with short labels. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="detailStrong" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.control - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.fieldBorder, backgroundColor: colors.surface },
}));
