import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 42 }: IconTileProps) {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  const tileStyle = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors[container] };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={size * 0.54} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
