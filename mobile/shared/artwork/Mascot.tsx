import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { CARDBOARD_COLORS, MASCOT_COLORS } from '../theme';

const ASPECT_RATIO = 160 / 112;

export function Mascot({ width }: { width: number }): ReactElement {
  const { skin, skinShade, face, eyeHighlight, cheek, shellRim, shadow } = MASCOT_COLORS;
  const { side, lid, tape, marker, print } = CARDBOARD_COLORS;
  return (
    <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 160 112" aria-hidden>
      <Ellipse cx={76} cy={105} rx={58} ry={5} fill={shadow} opacity={0.12} />
      <Rect x={46} y={78} width={17} height={25} rx={8} fill={skinShade} />
      <Rect x={98} y={78} width={17} height={25} rx={8} fill={skinShade} />
      <G fill={skin}>
        <Path d="M26 72Q12 76 5 70Q8 86 28 85Z" />
        <Rect x={29} y={78} width={20} height={28} rx={9} />
        <Rect x={81} y={78} width={20} height={28} rx={9} />
        <Path d="M104 74Q128 76 131 50" fill="none" stroke={skin} strokeWidth={21} />
        <Ellipse cx={136} cy={44} rx={20} ry={17.5} />
      </G>
      <Circle cx={140} cy={39} r={3.6} fill={face} />
      <Circle cx={141.2} cy={37.8} r={1.2} fill={eyeHighlight} />
      <Circle cx={132} cy={49} r={4} fill={cheek} opacity={0.7} />
      <Rect x={24} y={18} width={86} height={62} rx={9} fill={side} />
      <Path d="M24 33V27a9 9 0 0 1 9-9h68a9 9 0 0 1 9 9v6Z" fill={lid} />
      <Path d="M58 18h18v29l-4.5-3-4.5 3-4.5-3-4.5 3Z" fill={tape} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M142 51Q148 54 153 49" stroke={face} strokeWidth={1.8} />
        <Path d="M84 61l6 6 11-13" stroke={marker} strokeWidth={4} />
        <Path d="M34 59h16M34 66h10" stroke={print} strokeWidth={3} />
      </G>
      <Rect x={19} y={75} width={96} height={12} rx={6} fill={shellRim} />
    </Svg>
  );
}
