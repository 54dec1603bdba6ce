import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, IconDisc, type Glyph } from './Icon';
import { useAnnouncement } from './screen-reader';
import { Txt } from './Txt';

interface EmptyProps {
  icon: Glyph;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function Empty({ icon, title, hint, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon glyph={icon} size={44} tone="fieldEdge" />
      <Words title={title} hint={hint} />
      {action && <Button variant="soft" pill small label={action.label} onPress={() => action.onPress()} />}
    </View>
  );
}

export function LoadError({ reason, onRetry }: { reason: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(`${t('common.loadFailed')}\n${reason}`);
  return (
    <Card style={styles.error}>
      <IconDisc glyph={CircleAlert} size={48} tone="danger" wash="dangerWash" />
      <Words title={t('common.loadFailed')} hint={reason} />
      <Button pill small label={t('common.tryAgain')} onPress={() => onRetry()} />
    </Card>
  );
}

function Words({ title, hint }: Pick<EmptyProps, 'title' | 'hint'>): ReactElement {
  return (
    <View style={styles.words}>
      <Txt variant="subheading" role="heading" center>
        {title}
      </Txt>
      {hint ? (
        <Txt variant="preview" tone="inkSoft" center>
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xxxl,
    paddingVertical: 48,
  },
  error: { margin: space.lg, padding: space.xxl, alignItems: 'center', gap: space.md },
  words: { gap: space.xs, maxWidth: '100%' },
});
