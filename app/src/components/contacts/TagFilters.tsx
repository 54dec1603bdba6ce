import type { TagCount } from '@staff-messaging/contract/contacts';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnownTags } from '../../hooks/contacts/useKnownTags';
import { numberText } from '../../i18n/format';
import { hasTag, shownTags, withoutTag } from '../../lib/contacts/tags';
import { FilterChip } from '../../ui';
import { TagChoice, TagStrip } from './TagChips';
import { TagSheet } from './TagSheet';

interface TagFiltersProps {
  /** Among the contacts that the search and the chosen tags leave. */
  counts: readonly TagCount[];
  chosen: readonly string[];
  onChange: (tags: string[]) => void;
}

export function TagFilters({ counts, chosen, onChange }: TagFiltersProps): ReactElement | null {
  const { t } = useTranslation();
  const known = useKnownTags();
  const [finding, setFinding] = useState(false);
  const shown = shownTags(known, counts, chosen);
  if (known.length === 0 && chosen.length === 0) return null;
  return (
    <>
      <TagStrip>
        <FilterChip label={t('common.all')} selected={chosen.length === 0} onPress={() => onChange([])} />
        {known.length > shown.length && (
          <FilterChip icon={Search} label={t('contacts.field.tags')} onPress={() => setFinding(true)} />
        )}
        {shown.map(({ name, count }) => {
          const selected = hasTag(chosen, name);
          if (count === 0 && !selected) return null;
          return (
            <TagChoice
              key={name}
              label={name}
              detail={numberText(count)}
              selected={selected}
              onPress={() => onChange(selected ? withoutTag(chosen, name) : [...chosen, name])}
            />
          );
        })}
      </TagStrip>
      <TagSheet
        open={finding}
        title={t('contacts.select.chooseTag')}
        taken={chosen}
        onChoose={(tag) => onChange([...withoutTag(chosen, tag), tag])}
        onClose={() => setFinding(false)}
      />
    </>
  );
}
