import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palettes } from '../theme/tokens.ts';

const LOGO_SIZE = 88;
const MINT = '#9BF0CD';

/** The app icon. It is decorative, and the same in both colour schemes. */
export function Logo({ size = LOGO_SIZE }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={256} fill={palettes.light.accent} />
        <G fill={palettes.light.onAccent}>
          <Path d="M262 440a46 46 0 0 1 92 0a158 158 0 0 0 316 0a46 46 0 0 1 92 0c0 148-122 282-222 384a40 40 0 0 1-56 0C384 722 262 588 262 440z" />
          <Circle cx={512} cy={440} r={88} />
        </G>
        <G fill={MINT}>
          <Circle cx={347} cy={320} r={46} />
          <Circle cx={449} cy={246} r={46} />
          <Circle cx={575} cy={246} r={46} />
          <Circle cx={677} cy={320} r={46} />
        </G>
      </Svg>
    </View>
  );
}
