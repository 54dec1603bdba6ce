import type { TagCount } from '@staff-messaging/contract/contacts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnownTags } from '../../hooks/contacts/useKnownTags';
import { numberText } from '../../i18n/format';
import { hasTag, shownTags, withoutTag } from '../../lib/contacts/tags';
import { FilterChip } from '../../ui';
import { TagChoice, TagStrip } from './TagChips';

interface TagFiltersProps {
  /** Among the contacts that the search and the chosen tags leave. */
  counts: readonly TagCount[];
  chosen: readonly string[];
  onChange: (tags: string[]) => void;
}

export function TagFilters({ counts, chosen, onChange }: TagFiltersProps): ReactElement | null {
  const { t } = useTranslation();
  const known = useKnownTags();
  if (known.length === 0 && chosen.length === 0) return null;
  return (
    <TagStrip>
      <FilterChip label={t('common.all')} selected={chosen.length === 0} onPress={() => onChange([])} />
      {shownTags(known, counts, chosen).map(({ name, count }) => {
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
  );
}
