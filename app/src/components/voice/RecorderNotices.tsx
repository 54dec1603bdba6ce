import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useWorkspaceSession } from '../../auth/contexts';
import { useVoice } from '../../hooks/voice/useVoice';
import { radius, space, themedStyles, TOUCH } from '../../theme';
import { Button, Txt, useAnnouncement } from '../../ui';
import { MicrophoneDialog } from './MicrophoneDialog';

const NOTICE_MS = 5000;

/** Hints, errors and Undo, just above the composer, where the thumb and the eye already are. */
export function RecorderNotices({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { workspaceId } = useWorkspaceSession();
  const { recorder } = useVoice();
  const undoable = useStore(recorder.store, ({ leaving }) => leaving[conversationId] === 'undoable');
  const notice = useStore(recorder.store, (state) => state.notice);
  const kind = notice?.conversationId === conversationId ? notice.kind : undefined;

  useEffect(() => {
    if (!kind || kind === 'permissionRefused') return undefined;
    const timer = setTimeout(recorder.dismissNotice, NOTICE_MS);
    return (): void => clearTimeout(timer);
  }, [recorder, notice, kind]);

  if (kind === 'permissionRefused') return <MicrophoneDialog open onClose={recorder.dismissNotice} />;
  if (undoable) {
    const undo = { label: t('common.undo'), onPress: (): void => recorder.undoRemove(conversationId) };
    return <Note text={t('voice.deleted')} action={undo} />;
  }
  if (!kind) return null;
  const handsFree = {
    label: t('voice.recordHandsFree'),
    onPress: (): void => recorder.start({ workspaceId, conversationId }, 'locked'),
  };
  return <Note text={t(`voice.notice.${kind}`)} action={kind === 'tooShort' ? handsFree : undefined} />;
}

interface NoteProps {
  text: string;
  action?: { label: string; onPress(): void };
}

function Note({ text, action }: NoteProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.note}>
      <Txt variant="preview" weight={500} style={styles.text}>
        {text}
      </Txt>
      {action && <Button variant="link" small {...action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginTop: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.toast,
    backgroundColor: palette.accentWash,
  },
  text: { flex: 1, paddingVertical: space.sm },
}));
