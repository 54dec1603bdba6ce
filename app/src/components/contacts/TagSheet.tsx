import { contactLimits, tagName } from '@staff-messaging/contract/contacts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnownTags } from '../../hooks/contacts/useKnownTags';
import { hasTag, suggestTags } from '../../lib/contacts/tags';
import { Button, Sheet, TextField } from '../../ui';
import { TagChoice, Wrapping } from './TagChips';

interface TagSheetProps {
  open: boolean;
  title?: string;
  /** Not worth suggesting. */
  taken?: readonly string[];
  onChoose: (tag: string) => void;
  onClose: () => void;
}

const MOST_SUGGESTIONS = 8;

export function TagSheet({ open, title, taken = [], onChoose, onClose }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const known = useKnownTags();
  const [typed, setTyped] = useState('');
  const name = tagName.safeParse(typed).data;

  function choose(tag: string | undefined): void {
    if (!tag) return;
    onChoose(known.find((held) => hasTag([held.name], tag))?.name ?? tag);
    setTyped('');
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title ?? t('contacts.tags.add')}
      footer={<Button label={t('common.done')} disabled={!name} onPress={() => choose(name)} />}
    >
      <TextField
        label={t('contacts.tags.name')}
        value={typed}
        maxLength={contactLimits.tagChars}
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={() => choose(name)}
      />
      <Wrapping>
        {(open ? suggestTags(known, typed, taken) : []).slice(0, MOST_SUGGESTIONS).map((tag) => (
          <TagChoice key={tag} label={tag} onPress={() => choose(tag)} />
        ))}
      </Wrapping>
    </Sheet>
  );
}
