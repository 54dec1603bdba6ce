import type { Conversation } from '@staff-messaging/contract/conversations';
import { use, useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReplyTimeLeft } from '../../hooks/useReplyTimeLeft';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { OnceOpened } from '../../ui';
import { CallBarHeight } from '../calls/bar-height';
import { QuickReplySheet } from '../quick-replies/QuickReplySheet';
import { VoiceComposer } from '../voice/VoiceComposer';
import { AttendanceLine } from './AttendanceLine';
import { Composer } from './Composer';
import { TemplatePicker } from './TemplatePicker';
import { ThreadMessages } from './ThreadMessages';
import { WindowClosed } from './WindowClosed';

interface ThreadBodyProps {
  conversation: Conversation;
  foundSeq: number | undefined;
}

/** The messages, and below them whichever way of replying the reply window allows. */
export function ThreadBody({ conversation, foundSeq }: ThreadBodyProps): ReactElement {
  const { id, channelId, lastMessage } = conversation;
  const closed = useReplyTimeLeft(conversation) === 0;
  const templates = useWorkspaceList('templates').filter((template) => template.channelId === channelId);

  // The picker offers itself on arrival, except to someone who came to read a search result or has sent a template.
  const [picker, setPicker] = useState<'offered' | 'asked' | null>(
    closed && foundSeq === undefined && lastMessage?.type !== 'template' ? 'offered' : null,
  );
  const picking = picker === 'asked' || (picker === 'offered' && closed && templates.length > 0);
  const chooseTemplate = useCallback(() => setPicker('asked'), []);
  const input = useRef<TextInput>(null);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={use(CallBarHeight)} style={styles.body}>
      <View style={styles.body}>
        <ThreadMessages conversationId={id} foundSeq={foundSeq} onChooseTemplate={chooseTemplate} />
        <AttendanceLine conversationId={id} />
        {!closed && <QuickReplySheet conversationId={id} onDone={() => input.current?.focus()} />}
      </View>
      <VoiceComposer conversationId={id} windowClosed={closed}>
        {closed ? (
          <WindowClosed conversationId={id} onChooseTemplate={chooseTemplate} />
        ) : (
          <Composer
            conversation={conversation}
            input={input}
            onChooseTemplate={templates.length > 0 ? chooseTemplate : undefined}
          />
        )}
      </VoiceComposer>
      <OnceOpened open={picking}>
        <TemplatePicker
          conversationId={id}
          templates={templates}
          windowClosed={closed}
          open={picking}
          onClose={() => setPicker(null)}
        />
      </OnceOpened>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
