import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A checklist of what the microphone cannot verify. The ticks are not stored. */
export function SelfCheckCard({ statements }: { statements: readonly string[] }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textSecondary" role="heading">
        Check yourself
      </AppText>
      {statements.map((statement) => (
        <CheckRow key={statement} statement={statement} />
      ))}
    </Card>
  );
}

function CheckRow({ statement }: { statement: string }): ReactElement {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={statement}
      aria-checked={isChecked}
      onPress={() => setIsChecked(!isChecked)}
      style={styles.row}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      <AppText variant="label" style={styles.statement}>
        {statement}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xs, paddingBottom: theme.spacing.sm },
  row: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
  statement: { flex: 1 },
}));
