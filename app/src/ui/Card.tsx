import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Txt } from './Txt';

interface CardProps {
  title?: string;
  /** A link button, opposite the title. */
  action?: ReactNode;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, action, flush, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, style]}>
      {title !== undefined && (
        <View style={[styles.heading, flush && styles.flushHeading]}>
          <Txt variant="name" weight={700} role="heading" style={styles.title}>
            {title}
          </Txt>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flushHeading: { padding: space.lg, paddingBottom: space.xs },
  title: { flex: 1 },
  action: { marginVertical: -space.md },
  divider: { height: 1, backgroundColor: palette.rule },
}));
