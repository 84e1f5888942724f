import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../text.tsx';
import { getScaledFont, MaxFontScaleContext } from '../theme/font-scale.ts';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { radius, sizes, space, typography } from '../theme/tokens.ts';

const BORDER_WIDTH = 1;
const VERTICAL_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2 - BORDER_WIDTH;
const MAX_LINE_COUNT = 5;

interface GrowingInputProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Called for Enter without Shift in a browser. A phone's Return key starts a new line. */
  onSubmit: () => void;
}

/** A text box that is one line high, and grows with its text. */
export function GrowingInput({
  label,
  value,
  onChange,
  onSubmit,
}: GrowingInputProps): ReactElement {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();

  const handleKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const keyEvent: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (keyEvent.key !== 'Enter' || keyEvent.shiftKey !== false || keyEvent.isComposing) return;
    event.preventDefault();
    onSubmit();
  };

  return (
    <View style={styles.frame}>
      {/* This invisible copy sets the height. The trailing space keeps an empty last line. */}
      <MaxFontScaleContext value={Infinity}>
        <Text
          aria-hidden
          numberOfLines={MAX_LINE_COUNT / fontScale}
          style={[styles.box, styles.invisible]}
        >
          {`${value} `}
        </Text>
      </MaxFontScaleContext>
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChange}
        onKeyPress={handleKeyPress}
        style={[styles.box, styles.input, getScaledFont('body', fontScale)]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  box: {
    paddingHorizontal: space.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderWidth: BORDER_WIDTH,
  },
  invisible: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    ...typography.body,
    color: colors.text,
    textAlignVertical: 'top',
    borderRadius: radius.sheet,
    borderColor: colors.fieldBorder,
    outlineColor: colors.accent,
  },
}));
