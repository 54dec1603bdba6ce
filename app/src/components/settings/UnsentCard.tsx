import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { useUnsentItem } from '../../hooks/useUnsentItem';
import { textDirection } from '../../i18n/direction';
import { errorText } from '../../i18n/errors';
import { ageText, lengthText } from '../../i18n/format';
import type { UnsentItem } from '../../state/unsent';
import { space } from '../../theme';
import { Card, FieldError, IconButton, Pill, toast, Txt } from '../../ui';
import { AskFirst } from './AskFirst';
import { UnsentRecording } from './UnsentRecording';

interface UnsentCardProps {
  item: UnsentItem;
}

export function UnsentCard({ item }: UnsentCardProps): ReactElement {
  const { t } = useTranslation();
  const { workspaceName, recipient, copy, retry } = useUnsentItem(item);
  const { error, run } = useAttempt();
  const [asking, setAsking] = useState(false);
  const { state, body, voiceMs, errorCode } = item;
  const failed = state === 'failed';
  const attached =
    voiceMs === null
      ? item.files[0]?.fileName
      : t('settings.unsent.voiceNote', { length: lengthText(voiceMs) });
  const problem = error ?? (errorCode && workspaceName ? errorText(errorCode) : undefined);
  const copied = (): void => toast({ title: t('common.copied'), kind: 'success' });
  return (
    <Card>
      <View style={styles.row}>
        <Txt variant="preview" weight={600} tone="inkSoft" numberOfLines={2} style={styles.grow}>
          {[recipient, workspaceName ?? t('settings.unsent.noAccess')].filter(Boolean).join(' · ')}
        </Txt>
        <Txt variant="caption" tone="inkFaint">
          {ageText(item.at)}
        </Txt>
      </View>
      {attached ? <Txt weight={600}>{attached}</Txt> : null}
      {voiceMs !== null && <UnsentRecording item={item} durationMs={voiceMs} />}
      {body ? (
        <Txt direction={textDirection(body)} numberOfLines={8}>
          {body}
        </Txt>
      ) : null}
      <FieldError error={problem} />
      <View style={styles.row}>
        <Pill
          label={t(`settings.unsent.${state}`)}
          tone={failed ? 'danger' : 'inkSoft'}
          wash={failed ? 'dangerWash' : 'well'}
        />
        <View style={styles.grow} />
        {failed && workspaceName && (
          <IconButton icon={RotateCw} label={t('common.retry')} onPress={() => void run(retry)} />
        )}
        {body ? (
          <IconButton
            icon={Copy}
            label={t('common.copy')}
            onPress={() => void run(() => copy().then(copied))}
          />
        ) : null}
        <IconButton icon={Trash} label={t('common.delete')} tone="danger" onPress={() => setAsking(true)} />
      </View>
      <AskFirst
        open={asking}
        onClose={() => setAsking(false)}
        icon={Trash}
        title={t('settings.unsent.deleteTitle')}
        body={t('settings.unsent.deleteBody')}
        confirmLabel={t('common.delete')}
        danger
        action={item.discard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
});
