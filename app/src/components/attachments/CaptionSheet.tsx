import { limits } from '@staff-messaging/contract/limits';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { Attaching } from '../../hooks/attachments/useAttaching';
import { sizeText } from '../../i18n/format';
import { Button, ListRow, Sheet, TextField } from '../../ui';
import { mediaGlyphs } from '../message-marks';
import { toastSendFailure } from '../thread/SendFailure';

/** Shows what was picked before it goes. A caption outlasts closing the sheet, to go with another choice. */
export function CaptionSheet({ attaching }: { attaching: Attaching }): ReactElement | null {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { picked, sending, send, drop } = attaching;
  if (!picked) return null;
  const caption = text.trim();
  const tooLong = caption.length > limits.textChars;
  return (
    <Sheet
      open
      onClose={() => !sending && drop()}
      title={t('files.attach')}
      footer={
        <Button
          icon={Send}
          label={t('common.send')}
          busy={sending}
          disabled={tooLong}
          onPress={() => send(picked, caption).then(() => setText(''), toastSendFailure)}
        />
      }
    >
      {picked.kind === 'image' && (
        <Image source={{ uri: picked.uri }} resizeMode="contain" style={styles.photo} />
      )}
      <ListRow
        icon={mediaGlyphs[picked.kind]}
        title={picked.fileName}
        subtitle={sizeText(picked.sizeBytes)}
      />
      <TextField
        label={t('files.caption')}
        value={text}
        onChangeText={setText}
        error={tooLong ? t('common.field.too_long') : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 200 } });
