import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKnownTags } from '../../hooks/contacts/useKnownTags';
import type { Selection } from '../../hooks/contacts/useSelection';
import { useOffline } from '../../hooks/useOffline';
import { countTags, shownTags, withAllTags } from '../../lib/contacts/tags';
import { BAR_GROWTH, radius, space, themedStyles } from '../../theme';
import { Button, IconButton, Txt } from '../../ui';
import { DeleteDialog } from './DeleteDialog';
import { useSelectionChange } from './selection-change';
import { TagChoice, TagStrip } from './TagChips';
import { TagSheet } from './TagSheet';

export function SelectionBar({ selection: { chosen, end } }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const known = useKnownTags();
  const change = useSelectionChange();
  const [tag, setTag] = useState<string | null>(null);
  const [asking, setAsking] = useState<'tag' | 'delete' | null>(null);
  const idle = useOffline() || chosen.length === 0;
  const total = chosen.length;
  const counts = useMemo(() => countTags(chosen), [chosen]);
  const tagged = useMemo(() => new Set(tag ? withAllTags(chosen, [tag]) : []), [chosen, tag]);

  function tagButton(name: string, action: 'tag' | 'untag'): ReactElement | null {
    const ids = chosen.filter((entry) => tagged.has(entry) === (action === 'untag')).map(({ id }) => id);
    const words = { tag: name, count: ids.length };
    if (ids.length === 0) return null;
    return (
      <Button
        variant={action === 'tag' ? 'primary' : 'secondary'}
        icon={action === 'tag' ? Tag : undefined}
        label={action === 'tag' ? t('contacts.select.addTag', words) : t('contacts.select.removeTag', words)}
        disabled={idle}
        busy={change.isPending}
        onPress={() => change.mutate({ action, ids, tags: [name] })}
      />
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.md }]}>
      <View style={[styles.line, styles.heading]}>
        <Txt variant="name" weight={700} maxFontSizeMultiplier={BAR_GROWTH}>
          {t('contacts.select.tag', { count: total })}
        </Txt>
        <Button variant="link" icon={Plus} label={t('contacts.tags.new')} onPress={() => setAsking('tag')} />
      </View>
      <TagStrip>
        {shownTags(known, counts, tag ? [tag] : []).map(({ name, count }) => (
          <TagChoice
            key={name}
            label={name}
            icon={name === tag ? Check : undefined}
            detail={count > 0 ? t('contacts.select.partial', { done: count, total }) : undefined}
            selected={name === tag}
            onPress={() => setTag(name === tag ? null : name)}
          />
        ))}
      </TagStrip>
      <View style={[styles.line, styles.actions]}>
        <View style={styles.grow}>
          {tag && tagButton(tag, 'untag')}
          {tag && tagButton(tag, 'tag')}
          {!(tag && total > 0) && <Button disabled icon={Tag} label={t('contacts.select.chooseTag')} />}
        </View>
        <IconButton
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          disabled={idle}
          style={styles.delete}
          onPress={() => setAsking('delete')}
        />
      </View>
      <TagSheet open={asking === 'tag'} onChoose={setTag} onClose={() => setAsking(null)} />
      <DeleteDialog
        open={asking === 'delete'}
        ids={chosen.map(({ id }) => id)}
        onClose={() => setAsking(null)}
        onDeleted={end}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingTop: space.xs,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: palette.panel,
    boxShadow: `0 -1px 0 ${palette.edge}, 0 -6px 20px ${palette.edge}80`,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: space.lg },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0, paddingTop: space.xs },
  actions: { alignItems: 'flex-end', marginTop: space.sm },
  grow: { flex: 1, gap: space.sm },
  delete: { width: 50, height: 50, borderRadius: radius.field },
}));
