import type { LiveCall } from '@staff-messaging/contract/calls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalls } from '../../hooks/calls/useCalls';
import { useParty } from '../../hooks/calls/useParty';
import { space } from '../../theme';
import { Avatar, Button, buttonPair, Card, Txt, useAnnouncement } from '../../ui';
import { partyWords } from './wording';

/** A call that rings while another is held. Left alone, it is missed and the first goes on. */
export function SecondCall({ call }: { call: LiveCall }): ReactElement {
  const { t } = useTranslation();
  const { accept, decline } = useCalls();
  const { title, avatarName } = partyWords(useParty({ ...call, farE164: call.fromE164 }));
  useAnnouncement(`${t('notifications.incoming')}\n${title}`);
  return (
    <Card style={styles.card}>
      <View role="alert" style={styles.line}>
        <Avatar name={avatarName} />
        <View style={styles.words}>
          <Txt variant="name" numberOfLines={1}>
            {title}
          </Txt>
          <Txt variant="preview" tone="inkSoft">
            {t('notifications.incoming')}
          </Txt>
        </View>
      </View>
      <View style={buttonPair.row}>
        <Button
          pill
          small
          variant="secondary"
          label={t('calls.decline')}
          onPress={() => decline(call.id)}
          style={buttonPair.half}
        />
        <Button
          pill
          small
          label={t('calls.endAndAccept')}
          onPress={() => void accept(call.id)}
          style={buttonPair.half}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
