import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { LOGO_PATHS } from '@/constants/logo';
import { useTheme } from '@/context/theme-context';

const TRUCK_WHEEL_X_POSITIONS = [58, 104, 170, 194];

/** A grain cart unloading into a truck. The ground extends past the view box, to fill any width. */
export function HarvestScene({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height} viewBox="0 0 390 160" preserveAspectRatio="xMidYMax meet" aria-hidden>
      <Path d="M336 128V62L354 48L372 62V128ZM376 128V80L390 69L404 80V128Z" fill={colors.heroControl} />
      <Path d="M-600 112H0Q100 92 200 110T390 108Q600 92 1000 112V160H-600Z" fill={colors.heroInset} />
      <G fill={colors.onHeroMuted}>
        <Path d="M38 124V108Q38 103 44 102L56 100L62 83Q63 80 67 80H84V119H114V124Z" />
        <Path d="M90 76H212V108L204 116H98L90 108Z" />
      </G>
      <Path d="M63 99L67 86H79V99Z" fill={colors.heroEnd} />
      {TRUCK_WHEEL_X_POSITIONS.map((x) => (
        <Circle key={x} cx={x} cy={130} r={7.5} fill={colors.heroEnd} stroke={colors.onHero} strokeWidth={5} />
      ))}
      <Path d="M124 73C146 71 166 57 184 57S202 70 210 73Z" fill={colors.grain} />
      <Path
        d="M186 40L184 54"
        stroke={colors.onHeroGrain}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 6"
      />
      <G transform="translate(174 -17) scale(1.86)" fill={colors.grain}>
        {Object.entries(LOGO_PATHS).map(([partName, pathData]) => (
          <Path key={partName} d={pathData} />
        ))}
      </G>
      <Rect x={-600} y={140} width={1600} height={20} fill={colors.heroInset} />
    </Svg>
  );
}
