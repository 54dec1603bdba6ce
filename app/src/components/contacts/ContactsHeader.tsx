import { useNavigation } from '@react-navigation/native';
import { may, type Ability } from '@staff-messaging/contract/roles';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookState } from '../../hooks/contacts/useBook';
import type { Selection } from '../../hooks/contacts/useSelection';
import { useMembership } from '../../hooks/useMembership';
import { useOffline } from '../../hooks/useOffline';
import type { BookEntry } from '../../lib/contacts/book-entry';
import { Button, Card, Header, IconButton, ListRow, Sheet, type Glyph } from '../../ui';
import { ExportSheet } from '../contact-import/ExportSheet';

interface ContactsHeaderProps {
  selection: Selection;
  /** What "Select all" takes. */
  found: readonly BookEntry[];
}

export function ContactsHeader({ selection, found }: ContactsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, workspace } = useMembership();
  const { phase, entries } = useBookState();
  const offline = useOffline();
  const [sheet, setSheet] = useState<'menu' | 'export' | null>(null);
  const close = (): void => setSheet(null);
  const { ids, chosen, choose, end } = selection;

  if (ids) {
    const all = chosen.length > 0 && found.every(({ id }) => ids.has(id));
    const label = all ? t('contacts.select.none') : t('contacts.select.all');
    return (
      <Header
        title={t('contacts.select.count', { count: chosen.length })}
        onClose={end}
        actions={
          <Button
            inBar
            variant="link"
            label={label}
            onPress={() => choose(all ? [] : [...chosen, ...found])}
          />
        }
      />
    );
  }

  const open =
    (screen: 'ContactTags' | 'DuplicateContacts' | 'DeletedContacts' | 'ContactImport') => (): void => {
      close();
      navigation.navigate(screen);
    };
  const menu: { icon: Glyph; title: string; onPress: () => void; needs?: Ability }[] = [
    {
      icon: Tags,
      title: t('contacts.tags.manage'),
      onPress: open('ContactTags'),
      needs: 'editTagsEverywhere',
    },
    {
      icon: Merge,
      title: t('contacts.duplicates.title'),
      onPress: open('DuplicateContacts'),
      needs: 'mergeContacts',
    },
    { icon: Trash, title: t('contacts.deleted.title'), onPress: open('DeletedContacts') },
    {
      icon: Download,
      title: t('contactImport.title'),
      onPress: open('ContactImport'),
      needs: 'importContacts',
    },
    {
      icon: Upload,
      title: t('contactImport.export.title'),
      onPress: () => setSheet('export'),
      needs: 'exportContacts',
    },
  ];
  return (
    <>
      <Header
        large
        title={t('common.tabs.contacts')}
        subtitle={
          phase === 'ready'
            ? t('contacts.countIn', { total: entries.length, workspace: workspace.name })
            : workspace.name
        }
        actions={
          <>
            <IconButton
              variant="outline"
              icon={Ellipsis}
              label={t('contacts.more')}
              onPress={() => setSheet('menu')}
            />
            <IconButton
              variant="outline"
              icon={ListChecks}
              label={t('contacts.select.start')}
              disabled={offline || entries.length === 0}
              onPress={() => choose([])}
            />
            <IconButton
              variant="filled"
              icon={Plus}
              label={t('contacts.add')}
              disabled={offline}
              onPress={() => navigation.navigate('ContactEdit', {})}
            />
          </>
        }
      />
      <Sheet open={sheet === 'menu'} onClose={close} title={t('common.tabs.contacts')}>
        <Card flush>
          {menu
            .filter(({ needs }) => !needs || may(role, needs))
            .map(({ needs, ...row }) => (
              <ListRow chevron key={row.title} {...row} />
            ))}
        </Card>
      </Sheet>
      <ExportSheet open={sheet === 'export'} onClose={close} />
    </>
  );
}
