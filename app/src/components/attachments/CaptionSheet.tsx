import { limits } from '@staff-messaging/contract/limits';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { Attaching } from '../../hooks/attachments/useAttaching';
import { useTextDraft } from '../../hooks/useTextDraft';
import { sizeText } from '../../i18n/format';
import type { PickedFile } from '../../lib/picked-file';
import { Button, Card, ListRow, Sheet, TextField } from '../../ui';
import { mediaGlyphs } from '../message-marks';
import { toastSendFailure } from '../thread/SendFailure';

interface CaptionSheetProps {
  conversationId: string;
  picked: PickedFile;
  attaching: Attaching;
}

/** Shows what was picked before it goes. Its caption is the conversation's draft, so it is as hard to lose. */
export function CaptionSheet({ conversationId, picked, attaching }: CaptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useTextDraft(conversationId);
  const { sending, send, drop } = attaching;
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
          onPress={() => send(picked, caption).catch(toastSendFailure)}
        />
      }
    >
      {picked.kind === 'image' && (
        <Image source={{ uri: picked.uri }} resizeMode="contain" style={styles.photo} />
      )}
      <Card flush>
        <ListRow
          icon={mediaGlyphs[picked.kind]}
          title={picked.fileName}
          subtitle={sizeText(picked.sizeBytes)}
        />
      </Card>
      <TextField
        label={t('files.caption')}
        multiline
        value={text}
        onChangeText={setText}
        error={tooLong ? t('common.field.too_long') : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 200 } });
