import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { RowContent } from '@/components/ui/ListRow';
import type { Finding } from '@/utils/progress/findingText';

interface FindingCardProps {
  icon: LucideIcon;
  finding: Finding;
}

export function FindingCard({ icon, finding }: FindingCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <RowContent
        leading={<IconBadge icon={icon} />}
        title={finding.title}
        subtitle={finding.detail}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingVertical: theme.spacing.xs },
}));
