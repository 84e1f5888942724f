import NativeSlider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { useTheme } from '../theme/theme.ts';
import { sizes } from '../theme/tokens.ts';
import { IconButton } from './icon-button.tsx';

interface SliderProps {
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  /** `value` in users' words. */
  valueText: string;
  onChange: (value: number) => void;
}

/** The buttons at its ends move by one, which is finer than a thumb can. */
export function Slider({ label, value, max, valueText, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();

  const moveByKey: ViewProps['onKeyDown'] = (event) => {
    const step = getKeyStep(event.nativeEvent.key, max);
    if (step === undefined) return;
    event.preventDefault();
    onChange(clamp(value + step, 0, max));
  };
  // A phone's own slider handles keys.
  const keyboardProps = Platform.OS === 'web' && { tabIndex: 0 as const, onKeyDown: moveByKey };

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
          {...keyboardProps}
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

/** The keys of WAI-ARIA's slider pattern. */
function getKeyStep(key: string, max: number): number | undefined {
  const pageStep = Math.ceil(max / 10);
  const stepsByKey: Record<string, number> = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    PageDown: -pageStep,
    PageUp: pageStep,
    Home: -max,
    End: max,
  };
  return stepsByKey[key];
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
  value: { fontVariant: ['tabular-nums'] },
});
