import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardListScreen } from '../../components/contacts/CardListScreen';
import { TagEditSheet } from '../../components/contacts/TagEditSheet';
import { useKnownTags } from '../../hooks/contacts/useKnownTags';
import { useOffline } from '../../hooks/useOffline';
import { tintFor, usePalette } from '../../theme';
import { Dot, Empty, ListRow } from '../../ui';

export function ContactTagsScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const offline = useOffline();
  const [editing, setEditing] = useState<string | null>(null);
  return (
    <CardListScreen
      title={t('contacts.field.tags')}
      items={useKnownTags()}
      keyOf={({ name }) => name}
      cardOf={({ name, count }) => (
        <ListRow
          chevron
          leading={<Dot color={tintFor(name, palette).dot} size={12} />}
          title={name}
          subtitle={t('contacts.count', { count })}
          disabled={offline}
          onPress={() => setEditing(name)}
        />
      )}
      instead={<Empty icon={Tags} title={t('contacts.tags.empty')} hint={t('contacts.tags.emptyHint')} />}
    >
      {editing !== null && <TagEditSheet tag={editing} onClose={() => setEditing(null)} />}
    </CardListScreen>
  );
}
