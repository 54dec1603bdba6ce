import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { bestEffort } from '../../lib/lifetime';
import { space, TOUCH } from '../../theme';
import { Icon, Tap, Txt } from '../../ui';

interface StaffNoteProps {
  customerServiceUrl: string | null;
}

/** Points customers elsewhere. With a public service address set, the whole note is a link to it. */
export function StaffNote({ customerServiceUrl: url }: StaffNoteProps): ReactElement {
  const { t } = useTranslation();
  const lines = (
    <>
      <View style={styles.line}>
        <Icon glyph={ShieldCheck} size={14} tone="inkSoft" />
        <Txt variant="label" weight={600} tone="inkSoft" center style={styles.shrink}>
          {t('signIn.staffOnly')}
        </Txt>
      </View>
      <Txt
        variant="label"
        weight={400}
        tone={url ? 'backdropLink' : 'inkSoft'}
        center
        style={url ? styles.link : null}
      >
        {t('signIn.customers')}
      </Txt>
    </>
  );
  if (!url) return <View style={styles.note}>{lines}</View>;
  return (
    <Tap role="link" onPress={() => bestEffort(Linking.openURL(url))} style={styles.note}>
      {lines}
    </Tap>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: TOUCH, justifyContent: 'center', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
