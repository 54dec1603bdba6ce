import type { ConversationChange } from '@staff-messaging/contract/conversations';
import { foldText } from '@staff-messaging/contract/fold';
import { mayAssign } from '@staff-messaging/contract/roles';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMembership } from '../../hooks/useMembership';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { Avatar, Banner, OptionRow, SearchField, Segments, Sheet } from '../../ui';
import type { EditSheetProps } from './conversation-edit';

/** With more colleagues than this, the sheet gets a search field. */
const SHORT_LIST = 8;

export function AssignSheet({ conversation, open, onChange, onClose }: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const { role } = useMembership();
  const teammates = useWorkspaceList('teammates');
  const teams = useWorkspaceList('teams');
  const { assigneeId, teamId } = conversation;
  const [list, setList] = useState<'people' | 'teams'>('people');
  const [search, setSearch] = useState('');
  const disabled = !mayAssign({ userId, role }, conversation.assigneeId);

  function option(choice: ConversationChange): { disabled: boolean; onPress: () => void } {
    return {
      disabled,
      onPress() {
        onChange(choice);
        onClose();
      },
    };
  }

  const words = foldText(search.trim());
  const people = teammates
    .filter(({ displayName }) => foldText(displayName).includes(words))
    .sort((one, other) => Number(other.id === userId) - Number(one.id === userId));

  return (
    <Sheet open={open} onClose={onClose} title={t('thread.assign.title')}>
      {disabled && <Banner inset kind="info" icon={Lock} title={t('thread.assign.locked')} />}
      {teams.length > 0 && (
        <Segments
          options={[
            { value: 'people', label: t('thread.assign.people') },
            { value: 'teams', label: t('thread.assign.teams') },
          ]}
          value={list}
          onChange={setList}
        />
      )}
      {list === 'people' ? (
        <>
          {teammates.length > SHORT_LIST && (
            <SearchField value={search} onChangeText={setSearch} placeholder={t('thread.assign.search')} />
          )}
          <OptionRow
            title={t('thread.assign.nobody')}
            selected={assigneeId === null}
            {...option({ assigneeId: null })}
          />
          {people.map(({ id, displayName: name, ...person }) => (
            <OptionRow
              key={id}
              title={id === userId ? t('thread.assign.you', { name }) : name}
              subtitle={`${t(`common.role.${person.role}`)} · ${t(`common.${person.availability}`)}`}
              leading={<Avatar name={name} size={36} />}
              selected={id === assigneeId}
              {...option({ assigneeId: id })}
            />
          ))}
        </>
      ) : (
        [{ id: null, name: t('thread.assign.noTeam') }, ...teams].map(({ id, name }) => (
          <OptionRow key={id ?? ''} title={name} selected={id === teamId} {...option({ teamId: id })} />
        ))
      )}
    </Sheet>
  );
}
