import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme';
import { Tap, Txt } from '../../ui';

interface BackdropLinkProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** A link in the darker blue that keeps its contrast on the gradient. */
export function BackdropLink({ label, onPress, disabled }: BackdropLinkProps): ReactElement {
  return (
    <Tap onPress={onPress} disabled={disabled} style={styles.target}>
      <Txt variant="control" weight={600} tone={disabled ? 'inkSoft' : 'backdropLink'} center>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
});
