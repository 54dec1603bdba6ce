import type { ContactQuery } from '@staff-messaging/contract/contact-search';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { keepLeftToRight } from '../../i18n/direction';
import { numberText } from '../../i18n/format';
import type { BookEntry } from '../../lib/contacts/book-entry';
import { detailLine, matchRuns, type TextRun } from '../../lib/contacts/match-runs';
import { hasLargeText, radius, space, themedStyles } from '../../theme';
import { Avatar, CheckMark, Chip, Tap, Txt } from '../../ui';

export interface RowActions {
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
}

interface ContactRowProps extends RowActions {
  entry: BookEntry;
  query?: ContactQuery | null;
  /** Rows are drawn one by one, so each draws its own share of the card around them. */
  first: boolean;
  last: boolean;
  /** Undefined when not selecting. */
  checked?: boolean;
  style?: ViewStyle;
}

function bolded(runs: readonly TextRun[]): ReactNode {
  return runs.map(({ text, matched }, at) =>
    matched ? (
      <Txt key={at} weight={800} tone="accent">
        {text}
      </Txt>
    ) : (
      text
    ),
  );
}

export const ContactRow = memo(function ContactRow(props: ContactRowProps): ReactElement {
  const { entry, query = null, first, last, checked, onPress, onLongPress, style } = props;
  const { id, name, tags } = entry;
  const styles = useStyles();
  const detail = detailLine(entry, query);
  const [before = '', after = ''] = detail?.leftToRight ? keepLeftToRight('|').split('|') : [];
  // In large text the name takes the room of the picture and the tags.
  const large = hasLargeText();
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      checked={checked}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      style={[styles.row, first && styles.first, last && styles.last, checked && styles.checked, style]}
    >
      {checked !== undefined && <CheckMark checked={checked} />}
      {!large && <Avatar name={name} />}
      <View style={styles.words}>
        <Txt variant="name" weight={query ? 500 : 600} numberOfLines={large ? 2 : 1}>
          {query ? bolded(matchRuns(name, query)) : name}
        </Txt>
        {detail && (
          <Txt variant="preview" tone="inkSoft" numberOfLines={1}>
            {query ? (
              <>
                {before}
                {bolded(detail.runs)}
                {after}
              </>
            ) : (
              `${before}${detail.runs[0]?.text}${after}`
            )}
          </Txt>
        )}
      </View>
      {tags[0] !== undefined && !large && (
        <View style={styles.tags}>
          <Chip label={tags[0]} />
          {tags.length > 1 && (
            <Txt variant="micro" weight={600} tone="inkSoft">{`+${numberText(tags.length - 1)}`}</Txt>
          )}
        </View>
      )}
    </Tap>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.edge,
    borderBottomColor: palette.rule,
    backgroundColor: palette.panel,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: {
    borderBottomColor: palette.edge,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  checked: { backgroundColor: palette.accentWash },
  words: { flex: 1, gap: 1 },
  tags: { maxWidth: '32%', flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
