import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors, tones } from '../../theme';

const horizonY = 150;
const mownStripes = [
  [157, 7],
  [173, 12],
  [200, 19],
  [243, 30],
  [310, 50],
] as const;
const netPath = [
  ...Array.from({ length: 13 }, (_, index) => `M${138 + index * 7} 122v36`),
  ...Array.from({ length: 5 }, (_, index) => `M131 ${128 + index * 6}h98`),
].join('');

function Floodlight({ glowId }: { glowId: string }) {
  return (
    <>
      <Path d="M36 86 70 250H290L64 80Z" fill={`url(#${glowId}-beam)`} />
      <Rect x={48.5} y={86} width={3} height={horizonY - 86} fill={tones.dark.line} />
      <Rect x={32} y={70} width={36} height={20} rx={4} fill={tones.dark.line} />
      <Circle cx={50} cy={80} r={84} fill={`url(#${glowId})`} />
      {[38, 46, 54, 62].flatMap((x) =>
        [76, 84].map((y) => <Circle key={`${x},${y}`} cx={x} cy={y} r={3} fill={colors.white} />),
      )}
    </>
  );
}

/** A floodlit pitch, shown for a matchday without a cover photo. Fills its parent. */
export function PitchArt() {
  const id = useId();
  const skyId = `${id}-sky`;
  const glowId = `${id}-glow`;
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 360 340" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.night} />
            <Stop offset={1} stopColor={tones.light.action} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.white} stopOpacity={0.7} />
            <Stop offset={0.3} stopColor={colors.gold} stopOpacity={0.25} />
            <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${glowId}-beam`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.white} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={horizonY} fill={`url(#${skyId})`} />
        <Path
          d="M0 150v-26h16v-12h20v20h26v-14h22v18h22v-8h20v12h108v-16h20v-12h18v22h24v-10h26v-16h20v22h18v20Z"
          fill={colors.night}
          opacity={0.65}
        />
        <Rect y={horizonY} width={360} height={340 - horizonY} fill={tones.light.good} />
        {mownStripes.map(([y, height]) => (
          <Rect key={y} y={y} width={360} height={height} fill={colors.night} opacity={0.14} />
        ))}
        <G fill="none" stroke={colors.white} strokeOpacity={0.6} strokeWidth={1.2}>
          <Path d="M-80 250 30 158H330L440 250M92 158 68 188H292L268 158M120 158l-6 12H246l-6-12M142 188q38 18 76 0" />
          <Path d={netPath} strokeWidth={0.4} />
          <Path d="M131 158v-36h98v36" strokeOpacity={1} strokeWidth={2.2} />
        </G>
        <Ellipse cx={180} cy={181} rx={7} ry={1.6} fill={colors.night} opacity={0.4} />
        <Circle cx={180} cy={176} r={5} fill={colors.white} />
        <Path d="m180 173.6 2.3 1.7-.9 2.7h-2.8l-.9-2.7Z" fill={colors.coal} />
        <Floodlight glowId={glowId} />
        <G transform="translate(360 0) scale(-1 1)">
          <Floodlight glowId={glowId} />
        </G>
      </Svg>
    </View>
  );
}
