import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { hasLargeText, radius, shadow, space, themedStyles } from '../theme';
import { Button, buttonPair } from './Button';
import { IconDisc, type Glyph } from './Icon';
import { Layer } from './Layer';
import { Txt } from './Txt';

interface DialogProps {
  open: boolean;
  onClose: () => void;
  icon: Glyph;
  title: string;
  body?: string;
  /** Without one, the dialog only informs. */
  confirmLabel?: string;
  onConfirm?: () => void;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  children?: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement | null {
  const { open, onClose, icon, title, body, confirmLabel, cancelLabel, danger, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  if (!open) return null;
  return (
    <Layer label={title} open onClose={onClose}>
      <View style={[styles.centre, hasLargeText() && styles.wide]}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.icon}>
            <IconDisc glyph={icon} size={56} {...(danger && { tone: 'danger', wash: 'dangerWash' })} />
          </View>
          <Txt variant="title" role="heading" center style={styles.title}>
            {title}
          </Txt>
          {body ? (
            <Txt variant="hint" tone="inkSoft" center>
              {body}
            </Txt>
          ) : null}
          {children}
          <View style={[buttonPair.row, styles.buttons]}>
            <Button
              label={cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.close')}
              variant="secondary"
              pill
              onPress={onClose}
              style={buttonPair.half}
            />
            {confirmLabel ? (
              <Button
                label={confirmLabel}
                variant={danger ? 'danger' : 'primary'}
                pill
                busy={props.busy}
                disabled={props.confirmDisabled}
                onPress={() => props.onConfirm?.()}
                style={buttonPair.half}
              />
            ) : null}
          </View>
        </ScrollView>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  centre: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    paddingVertical: 56,
    pointerEvents: 'box-none',
  },
  wide: { paddingHorizontal: space.sm },
  dialog: {
    flexGrow: 0,
    borderRadius: radius.dialog,
    backgroundColor: palette.panel,
    boxShadow: shadow.raised,
  },
  content: { padding: space.xxl, gap: space.md },
  icon: { alignItems: 'center' },
  title: { fontSize: 22, lineHeight: 28 },
  buttons: { marginTop: space.sm },
}));
