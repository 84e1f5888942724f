import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { fontFamilies } from '../theme/font-families.ts';
import { makeStyles } from '../theme/theme.ts';

interface LinkTextProps {
  onPress: TextProps['onPress'];
  /** Makes it an anchor in a browser, which a keyboard can activate. `useLinkProps` returns one. */
  href?: string;
  children: string;
}

/** A link inside a `Text` sentence, whose size it inherits. A standalone link is a plain `Button`. */
export function LinkText(props: LinkTextProps): ReactElement {
  const styles = useStyles();
  return <Text {...props} role="link" style={styles.link} />;
}

const useStyles = makeStyles(({ colors }) => ({
  link: {
    fontFamily: fontFamilies.semibold,
    color: colors.accent,
    textDecorationLine: 'underline',
  },
}));
