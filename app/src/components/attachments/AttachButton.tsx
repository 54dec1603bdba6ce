import { limits } from '@staff-messaging/contract/limits';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttaching, type Refusal } from '../../hooks/attachments/useAttaching';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { errorText } from '../../i18n/errors';
import { sizeText } from '../../i18n/format';
import { pickSources, type PickSource } from '../../lib/picked-file';
import { Card, IconButton, ListRow, Sheet, toast } from '../../ui';
import { CaptionSheet } from './CaptionSheet';

const glyphs = { photo: Camera, video: Video, gallery: Images, file: FileText };

export function AttachButton({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const attaching = useAttaching(conversationId);
  const openSettings = useSystemSettings();
  const [choosing, setChoosing] = useState(false);

  function explain(refusal: Refusal): void {
    if (refusal.reason === 'too_large') {
      const { kind } = refusal.file;
      const body = t(`files.tooLarge.${kind}`, { limit: sizeText(limits.attachmentBytes[kind]) });
      toast({ kind: 'error', title: errorText('too_large'), body });
    } else if (refusal.reason === 'heic') {
      toast({ kind: 'error', title: t('files.heic') });
    } else if (refusal.reason === 'unreadable') {
      toast({ kind: 'error', title: errorText('unreadable_file') });
    } else {
      const action = openSettings ? { label: t('common.openSettings'), onPress: openSettings } : undefined;
      toast({ kind: 'error', title: t('files.cameraRefused'), action });
    }
  }

  async function choose(source: PickSource): Promise<void> {
    setChoosing(false);
    const refusal = await attaching.pick(source);
    if (refusal) explain(refusal);
  }

  return (
    <>
      <IconButton icon={Paperclip} label={t('files.attach')} onPress={() => setChoosing(true)} />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('files.attach')}>
        <Card flush>
          {pickSources.map((source) => (
            <ListRow
              key={source}
              icon={glyphs[source]}
              title={t(`files.source.${source}`)}
              onPress={() => void choose(source)}
            />
          ))}
        </Card>
      </Sheet>
      {attaching.picked && (
        <CaptionSheet conversationId={conversationId} picked={attaching.picked} attaching={attaching} />
      )}
    </>
  );
}
