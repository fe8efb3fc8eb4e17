import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { SCENE_COLORS, useColors, useResolvedColorScheme, type SceneColors } from '../theme';

export const LANDSCAPE_WIDTH = 390;
const LANDSCAPE_HEIGHT = 146;

export interface LandscapeDetails {
  hasTruck?: boolean;
  hasChimneySmoke?: boolean;
  hasBalloons?: boolean;
}

function House({ scene }: { scene: SceneColors }): ReactElement {
  return (
    <G>
      <Rect x={369} y={164} width={4} height={26} rx={2} fill={scene.trunk} />
      <Ellipse cx={371} cy={154} rx={14} ry={21} fill={scene.leaves} />
      <Rect x={340} y={130} width={8} height={18} rx={1.5} fill={scene.chimney} />
      <Rect x={306} y={154} width={50} height={38} rx={3} fill={scene.wall} />
      <Path
        d="M301 156l30-25 30 25Z"
        fill={scene.roof}
        stroke={scene.roof}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path d="M314 192v-18a6.5 6.5 0 0 1 13 0v18Z" fill={scene.door} />
      <Rect x={335} y={167} width={13} height={12} rx={2.5} fill={scene.windowLight} />
    </G>
  );
}

function Truck({ scene }: { scene: SceneColors }): ReactElement {
  return (
    <G>
      <Rect x={186} y={154} width={42} height={27} rx={3} fill={scene.wall} />
      <Rect x={186} y={171} width={42} height={4} fill={scene.door} />
      <Path d="M229 162h9q2 0 3 2l5 7v8q0 2-2 2h-15Z" fill={scene.roof} />
      <Path d="M233 165h5l4 6h-9Z" fill={scene.windowLight} />
      <Circle cx={197} cy={182} r={5} fill={scene.tire} />
      <Circle cx={236} cy={182} r={5} fill={scene.tire} />
    </G>
  );
}

function ChimneySmoke({ scene }: { scene: SceneColors }): ReactElement {
  return (
    <G fill={scene.wall}>
      <Circle cx={345} cy={123} r={4} />
      <Circle cx={351} cy={113} r={5.5} />
      <Circle cx={361} cy={102} r={7} />
    </G>
  );
}

function Balloons({ scene }: { scene: SceneColors }): ReactElement {
  const colors = useColors();
  return (
    <G>
      <Path d="M303 154l-13-32M303 154l1-42M303 154l14-32" stroke={scene.trunk} strokeWidth={0.8} />
      <Ellipse cx={289} cy={115} rx={8} ry={10} fill={colors.pink} />
      <Ellipse cx={318} cy={115} rx={8} ry={10} fill={colors.blue} />
      <Ellipse cx={304} cy={104} rx={8} ry={10} fill={colors.green} />
    </G>
  );
}

/** The hills, the path and the new house, without the sky. */
export function Landscape({
  width,
  hasTruck,
  hasChimneySmoke,
  hasBalloons,
}: LandscapeDetails & { width: number }): ReactElement {
  const scene = SCENE_COLORS[useResolvedColorScheme()];
  const colors = useColors();
  return (
    <Svg
      width={width}
      height={(width * LANDSCAPE_HEIGHT) / LANDSCAPE_WIDTH}
      viewBox={`0 90 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
      aria-hidden
    >
      <Circle cx={268} cy={146} r={25} fill={scene.sun} />
      <Path d="M0 184Q70 160 150 172T290 148T390 140V230H0Z" fill={scene.farHill} />
      <Path d="M0 198Q110 182 210 188T390 176V230H0Z" fill={scene.nearHill} />
      <Path
        d="M0 210Q140 200 240 203T321 192"
        fill="none"
        stroke={scene.path}
        strokeWidth={9}
        strokeLinecap="round"
      />
      {hasBalloons && <Balloons scene={scene} />}
      <House scene={scene} />
      {hasChimneySmoke && <ChimneySmoke scene={scene} />}
      {hasTruck && <Truck scene={scene} />}
      <Path d="M0 226Q195 214 390 224V237H0Z" fill={colors.background} />
    </Svg>
  );
}
