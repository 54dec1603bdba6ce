import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureText } from '../../hooks/failure-text';
import { useThread } from '../../hooks/useThread';
import { Bone, Empty, LoadError, Skeleton, toast } from '../../ui';
import { MessageList } from './MessageList';

interface ThreadMessagesProps {
  conversationId: string;
  foundSeq: number | undefined;
  onChooseTemplate: () => void;
}

export const ThreadMessages = memo(function ThreadMessages({
  conversationId,
  foundSeq,
  onChooseTemplate,
}: ThreadMessagesProps): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(conversationId);
  const { loadBackTo } = thread;

  // The list is drawn once the message found is loaded, with a few before it, so that it opens there.
  const [reachedSeq, setReachedSeq] = useState<number>();
  useEffect(() => {
    if (foundSeq === undefined) return;
    loadBackTo(Math.max(1, foundSeq - 20))
      .catch((error: unknown) => toast({ kind: 'error', title: failureText(error) }))
      .finally(() => setReachedSeq(foundSeq));
  }, [foundSeq, loadBackTo]);

  if (thread.loading && thread.rows.length === 0) return <ThreadSkeleton />;
  if (foundSeq !== undefined && foundSeq !== reachedSeq) return <ThreadSkeleton />;
  return (
    <View style={styles.fill}>
      {thread.error ? <LoadError reason={failureText(thread.error)} onRetry={thread.reload} /> : null}
      {thread.rows.length > 0 && (
        <MessageList thread={thread} foundSeq={foundSeq} onChooseTemplate={onChooseTemplate} />
      )}
      {thread.rows.length === 0 && !thread.error && <Empty icon={MessageCircle} title={t('thread.empty')} />}
    </View>
  );
});

export function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Bone width="62%" height={72} />
      <Bone width="54%" height={52} style={styles.ours} />
      <Bone width="70%" height={72} />
      <Bone width="44%" height={52} style={styles.ours} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: 10, padding: 14, overflow: 'hidden' },
  ours: { alignSelf: 'flex-end' },
});
