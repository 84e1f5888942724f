import { makeStyles } from '../theme/theme.ts';
import { radius, sizes, space, typography } from '../theme/tokens.ts';

/** The look that text inputs and picker buttons share. */
export const useInputStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    outlineColor: colors.accent,
  },
  focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // `lineHeight` is omitted because it misaligns the text of a single-line input on iOS.
  text: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.md,
    fontFamily: typography.body.fontFamily,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
