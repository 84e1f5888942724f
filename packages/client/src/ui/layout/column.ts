import type { ViewStyle } from 'react-native';
import { sizes } from '../theme/tokens.ts';

/** Fills a phone's width, and is a centred column on a wide window. */
export const columnStyle = {
  width: '100%',
  maxWidth: sizes.columnWidth,
  alignSelf: 'center',
} satisfies ViewStyle;
