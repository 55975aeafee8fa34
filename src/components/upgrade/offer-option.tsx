import { MIN_TEAM_LICENSE_COUNT } from '@cartload/domain/plans';
import { View } from 'react-native';

import { getCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';
import { formatCount } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import type { PlanOffer } from '@/sync/billing/billing-service';

interface OfferOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect(): void;
}

export function OfferOption({ offer: { licenseCount, displayPrice }, isSelected, onSelect }: OfferOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <Text variant="caption">
          {joinCaption(formatCount(licenseCount, 'license'), licenseCount >= MIN_TEAM_LICENSE_COUNT && 'Team')}
        </Text>
        <Text variant="heading">
          {displayPrice}
          <Text variant="caption"> a year</Text>
        </Text>
      </View>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" size={14} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  option: { ...getCardStyle(theme), flexGrow: 1, padding: spacing.md },
  selected: {
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.primaryContainer,
    boxShadow: `0 0 0 1px ${theme.colors.primary}`,
  },
  text: { gap: 2 },
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -4,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: theme.colors.primary,
  },
}));
