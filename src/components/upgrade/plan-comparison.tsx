import { MIN_TEAM_LICENSE_COUNT } from '@cartload/domain/plans';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createStyles } from '@/context/theme-context';

const PLAN_NAMES = ['Free', 'Pro', 'Team'] as const;

/** Each plan includes everything in the plans before it. */
const FEATURES: { label: string; firstPlanName: (typeof PLAN_NAMES)[number] }[] = [
  { label: 'Automatic recording', firstPlanName: 'Free' },
  { label: 'Totals and CSV export', firstPlanName: 'Free' },
  { label: 'Backup of one device', firstPlanName: 'Free' },
  { label: 'View on a computer', firstPlanName: 'Free' },
  { label: 'Sync every device', firstPlanName: 'Pro' },
  { label: 'Edit on a computer', firstPlanName: 'Pro' },
  { label: 'Reports and statements', firstPlanName: 'Pro' },
  { label: 'Field boundary import', firstPlanName: 'Pro' },
  { label: 'Farm software exports', firstPlanName: 'Pro' },
  { label: 'Team members', firstPlanName: 'Team' },
  { label: 'Live cart weights', firstPlanName: 'Team' },
  { label: 'Remote cart settings', firstPlanName: 'Team' },
];

export function PlanComparison() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.label}>
          Compare plans
        </Text>
        {PLAN_NAMES.map((planName) => (
          <View key={planName} aria-hidden style={styles.cell}>
            <Text variant="label">{planName}</Text>
          </View>
        ))}
      </View>
      {FEATURES.map(({ label, firstPlanName }) => {
        const includingPlanNames = PLAN_NAMES.slice(PLAN_NAMES.indexOf(firstPlanName));
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${includingPlanNames.join(', ')}`}
            style={styles.row}
          >
            <Text variant="caption" color="foreground" style={styles.label}>
              {label}
            </Text>
            {PLAN_NAMES.map((planName) => (
              <View key={planName} style={styles.cell}>
                {includingPlanNames.includes(planName) ? (
                  <Icon name="check-circle" size={20} color="primary" />
                ) : (
                  <Icon name="minus" size={16} color="foregroundMuted" />
                )}
              </View>
            ))}
          </View>
        );
      })}
      <Text variant="caption" style={styles.note}>
        Team is Pro with {MIN_TEAM_LICENSE_COUNT} or more licenses. If a plan ends, nothing is deleted and every cart
        keeps recording.
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingTop: spacing.xs },
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: { flex: 1 },
  cell: { width: 48, alignItems: 'center' },
  note: { paddingTop: spacing.md },
}));
