import { xor } from 'es-toolkit/array/xor';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../theme/theme.ts';
import { space } from '../theme/tokens.ts';
import { Chip } from './chip.tsx';
import type { Option, OptionValue, SingleChoiceProps } from './option.ts';

interface LayoutProps {
  /** `scroll` is one line that scrolls through the parent's gutters to the edges of the screen. */
  layout?: 'wrap' | 'scroll';
}

interface ChipRowProps extends LayoutProps {
  /** The accessible name of the group. */
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({
  label,
  role = 'group',
  layout = 'wrap',
  children,
}: ChipRowProps): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, styles[layout]]}>
      {children}
    </View>
  );
  if (layout === 'wrap') return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

export function ChoiceChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...rowProps
}: SingleChoiceProps<Value> & LayoutProps): ReactElement {
  return (
    <ChipRow {...rowProps} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          activity={option.activity}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChoiceChipsProps<Value extends OptionValue> extends LayoutProps {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceChips<Value extends OptionValue>({
  options,
  values,
  onChange,
  ...rowProps
}: MultiChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipRow {...rowProps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          activity={option.activity}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(xor(values, [option.value]))}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: space.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
}));
