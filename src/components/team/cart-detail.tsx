import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, type ColorName } from '@/constants/theme';

export function CartDetail({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color="foregroundMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
