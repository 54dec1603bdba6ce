import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { IconDisc, Txt } from '../../ui';

interface WelcomeProps {
  title: string;
  subtitle: string;
}

/** The wordmark, with a screen's title under it. */
export function Welcome({ title, subtitle }: WelcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <View style={styles.wordmark}>
        <IconDisc glyph={MessagesSquare} size={48} tone="onFill" wash="accentFill" square />
        <Txt variant="heading" style={styles.name}>
          {t('common.appName')}
        </Txt>
      </View>
      <Txt variant="display" role="heading">
        {title}
      </Txt>
      <Txt tone="inkSoft">{subtitle}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, marginBottom: space.md },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xl },
  name: { flexShrink: 1, fontSize: 20 },
});
