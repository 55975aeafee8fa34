import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/constants/theme';

const MAX_LARGE_TITLE_LENGTH = 20;

interface HeroHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption: string;
}

export function HeroHeading({ icon, tone = 'hero', title, caption }: HeroHeadingProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={60} />
      <View style={styles.text}>
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'figure'}
          color="onHero"
          role="heading"
          aria-level={2}
        >
          {title}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
