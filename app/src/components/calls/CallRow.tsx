import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoggedCall } from '../../hooks/calls/useCallLog';
import { durationText } from '../../i18n/format';
import type { Outcome } from '../../lib/calls/outcome';
import { hasLargeText, space, themedStyles, type Tone } from '../../theme';
import { Avatar, IconButton, Pill, Tap, Txt } from '../../ui';
import { partyWords } from './wording';

interface CallRowProps {
  item: LoggedCall;
  when: string;
  onCall: (phones: string[]) => void;
}

const looks: Partial<Record<Outcome, { tone: Tone; wash: Tone }>> = {
  live: { tone: 'accent', wash: 'accentWash' },
  answered: { tone: 'good', wash: 'goodWash' },
  missed: { tone: 'danger', wash: 'dangerWash' },
  failed: { tone: 'caution', wash: 'cautionWash' },
};

export function CallRow({ item: { call, party, outcome }, when, onCall }: CallRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, detail, avatarName } = partyWords(party);
  const incoming = call.direction === 'in';

  const large = hasLargeText();
  const summary = (
    <>
      {!large && <Avatar name={avatarName} />}
      <View style={styles.words}>
        <Txt
          variant="name"
          weight={700}
          tone={outcome === 'missed' ? 'danger' : 'ink'}
          numberOfLines={large ? 2 : 1}
        >
          {title}
        </Txt>
        <Txt variant="caption" tone="inkFaint">
          {detail ? `${when} · ${detail}` : when}
        </Txt>
        <View style={styles.pills}>
          <Pill
            icon={incoming ? PhoneIncoming : PhoneOutgoing}
            label={incoming ? t('calls.incoming') : t('calls.outgoing')}
          />
          {outcome && <Pill label={t(`calls.outcome.${outcome}`)} {...looks[outcome]} />}
          {outcome === 'answered' && <Pill label={durationText(call.durationSec * 1000)} />}
        </View>
      </View>
    </>
  );
  return (
    <View testID="call" style={styles.row}>
      {party.kind === 'contact' ? (
        <Tap onPress={() => navigation.navigate('Contact', { contactId: party.id })} style={styles.summary}>
          {summary}
        </Tap>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      {party.kind === 'stranger' && (
        <IconButton
          icon={UserPlus}
          label={t('calls.addToContacts')}
          onPress={() => navigation.navigate('ContactEdit', { phone: party.e164 })}
        />
      )}
      {party.kind !== 'withheld' && (
        <IconButton
          icon={Phone}
          tone="accent"
          label={t('calls.callNamed', { name: title })}
          onPress={() => onCall([party.e164])}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  summary: { flex: 1, flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
}));
