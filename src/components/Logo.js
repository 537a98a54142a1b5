import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../theme';

const Logo = ({ color = 'primary' }) => {
  const colors = useColors();

  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 64 64">
      <G
        fill="none"
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M28 55l8-34 6 20 4-8h14" stroke={colors[color]} />
        <Path d="M4 33h8l7-25 9 47" stroke={colors.logoSpark} />
      </G>
    </Svg>
  );
};

export default Logo;
