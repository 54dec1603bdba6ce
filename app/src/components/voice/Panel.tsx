import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useVoice } from '../../hooks/voice/useVoice';
import { BAR_GROWTH, radius, shadow, space, themedStyles } from '../../theme';
import { Icon, IconButton, moveReaderTo, Txt, type Glyph } from '../../ui';

interface PanelProps {
  conversationId: string;
  icon: Glyph;
  title: string;
  detail: string;
  recording?: boolean;
  canSend: boolean;
  /** Between Delete and Send. */
  action: ReactNode;
  children: ReactNode;
}

/** The card that takes the composer's place for hands-free recording and for review. */
export function Panel(props: PanelProps): ReactElement {
  const { conversationId, icon, title, detail, recording, canSend, action, children } = props;
  const { t } = useTranslation();
  const styles = usePanelStyles();
  const { recorder } = useVoice();
  const tone = recording ? 'danger' : 'inkSoft';
  const card = useRef<View>(null);

  const heading = useRef<View>(null);
  // The control that had the keyboard's or the screen reader's focus has just gone.
  useEffect(() => {
    if (Platform.OS === 'web') return card.current?.focus();
    Keyboard.dismiss();
    moveReaderTo(heading.current);
  }, []);

  return (
    <View
      ref={card}
      tabIndex={-1}
      role="group"
      aria-label={title}
      style={[styles.card, recording && styles.recording]}
    >
      <View ref={heading} accessible style={styles.heading}>
        <Icon glyph={icon} size={14} tone={tone} />
        <Txt
          variant="caption"
          weight={600}
          tone={tone}
          maxFontSizeMultiplier={BAR_GROWTH}
          style={styles.title}
        >
          {title}
        </Txt>
        <Txt variant="caption" weight={600} tone="inkSoft" tabular maxFontSizeMultiplier={BAR_GROWTH}>
          {detail}
        </Txt>
      </View>
      {children}
      <View style={styles.actions}>
        <IconButton
          icon={Trash}
          variant="danger"
          label={t('voice.delete')}
          onPress={() => recorder.remove(conversationId)}
          style={recording && styles.onWash}
        />
        {action}
        <IconButton
          icon={Send}
          variant="filled"
          mirror
          label={t('voice.send')}
          disabled={!canSend}
          onPress={() => recorder.send(conversationId)}
        />
      </View>
    </View>
  );
}

export const usePanelStyles = themedStyles((palette) => ({
  card: {
    margin: space.md,
    marginTop: 6,
    padding: space.sm,
    gap: 10,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
    boxShadow: shadow.soft,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  recording: { borderColor: palette.dangerEdge, backgroundColor: palette.dangerWash },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingTop: 6 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  onWash: { backgroundColor: palette.panel },
}));
