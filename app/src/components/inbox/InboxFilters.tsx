import { conversationStatus, type InboxFilter } from '@staff-messaging/contract/conversations';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { channelColors, space, statusColors } from '../../theme';
import { Button, buttonPair, Chip, FilterChip, Sheet, Txt, type Glyph } from '../../ui';
import { channelGlyphs } from '../ChannelAvatar';

export type Narrowing = Pick<InboxFilter, 'channelId' | 'labelId' | 'status'>;

interface FilterGroup {
  field: keyof Narrowing;
  title: string;
  options: { value: string; label: string; color: string; icon?: Glyph }[];
}

function useFilterGroups(): FilterGroup[] {
  const { t } = useTranslation();
  const channels = useWorkspaceList('channels').map(({ id, displayName, type }) => ({
    value: id,
    label: displayName,
    color: channelColors[type],
    icon: channelGlyphs[type],
  }));
  const labels = useWorkspaceList('labels').map(({ id, name, color }) => ({ value: id, label: name, color }));
  const statuses = conversationStatus.options.map((value) => ({
    value,
    label: t(`common.status.${value}`),
    color: statusColors[value],
  }));
  const groups: FilterGroup[] = [
    { field: 'status', title: t('inbox.status'), options: statuses },
    { field: 'channelId', title: t('inbox.channel'), options: channels },
    { field: 'labelId', title: t('inbox.label'), options: labels },
  ];
  return groups.filter(({ options }) => options.length > 0);
}

interface FilterProps {
  value: Narrowing;
  onChange: (value: Narrowing) => void;
}

export function FilterSheet({
  value,
  onChange,
  open,
  onClose,
}: FilterProps & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const groups = useFilterGroups();
  const footer = (
    <View style={buttonPair.row}>
      <Button
        variant="secondary"
        label={t('inbox.clearFilters')}
        onPress={() => onChange({})}
        style={buttonPair.half}
      />
      <Button label={t('common.done')} onPress={onClose} style={buttonPair.half} />
    </View>
  );
  return (
    <Sheet open={open} onClose={onClose} title={t('inbox.filters')} footer={footer}>
      {groups.map(({ field, title, options }) => (
        <View key={field} role="group" aria-label={title}>
          <Txt variant="label" tone="inkSoft">
            {title}
          </Txt>
          <View style={styles.chips}>
            {options.map(({ value: option, ...look }) => (
              <FilterChip
                key={option}
                {...look}
                selected={value[field] === option}
                onPress={() => onChange({ ...value, [field]: value[field] === option ? undefined : option })}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

/** The filters in force, so that a short list never looks like missing conversations. */
export function ActiveFilters({ value, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.chips, styles.active]}>
      {useFilterGroups().flatMap(({ field, options }) =>
        options
          .filter((option) => option.value === value[field])
          .map(({ label, color, icon }) => (
            <Chip
              key={field}
              {...{ label, color, icon }}
              removeLabel={t('inbox.removeFilter', { name: label })}
              onRemove={() => onChange({ ...value, [field]: undefined })}
            />
          )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  active: { marginVertical: -6 },
});
