import NativeSlider from '@react-native-community/slider';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Row, Stack } from './stack.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { sizes } from './tokens.ts';

interface SliderProps {
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  /** `value` in users' words. */
  valueText: string;
  onChange: (value: number) => void;
}

/** The buttons at its ends move by one, which is finer than a thumb can, and work by keyboard. */
export function Slider({ label, value, max, valueText, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text color="muted" style={styles.value}>
          {valueText}
        </Text>
      </Row>
      <Row gap="xs">
        <IconButton
          icon={ChevronLeft}
          label={`${label}: back`}
          isDisabled={value === 0}
          onPress={() => onChange(value - 1)}
        />
        <NativeSlider
          // The native slider ignores `aria-*`, and a browser ignores `accessibilityValue`.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          value={value}
          maximumValue={max}
          onValueChange={(newValue) => onChange(Math.round(newValue))}
          minimumTrackTintColor={colors.fieldBorder}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          icon={ChevronRight}
          label={`${label}: forward`}
          isDisabled={value === max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
  value: { fontVariant: ['tabular-nums'] },
});
