import { labelFields, type Label } from '@staff-messaging/contract/labels';
import { may } from '@staff-messaging/contract/roles';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListItem } from '../../hooks/useListItem';
import { useMembership } from '../../hooks/useMembership';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { space } from '../../theme';
import { Dot, FilterChip, FormField, ListRow, schemaResolver } from '../../ui';
import { EditableList } from './EditableList';
import { EditorSheet } from './EditorSheet';

const resolver = schemaResolver(labelFields);

/** Stored with the label, so the same in both themes. */
const colors = [
  ['blue', '#2563eb'],
  ['green', '#10b981'],
  ['amber', '#f59e0b'],
  ['red', '#ef4444'],
  ['pink', '#ec4899'],
  ['violet', '#8b5cf6'],
] as const;

interface LabelFormProps {
  label: Label | undefined;
  onClose(): void;
}

function LabelForm({ label, onClose }: LabelFormProps): ReactElement {
  const { t } = useTranslation();
  const { save, remove } = useListItem('labels', label?.id);
  const form = useForm({
    resolver,
    defaultValues: { name: label?.name ?? '', color: label?.color ?? colors[0][1] },
  });
  const { value: chosen, onChange: choose } = useController({ control: form.control, name: 'color' }).field;
  return (
    <EditorSheet
      title={label ? t('preferences.label.edit') : t('preferences.label.new')}
      form={form}
      save={save}
      onClose={onClose}
      removal={
        label && remove && { name: label.name, warning: t('preferences.label.deleteBody'), action: remove }
      }
    >
      <FormField control={form.control} name="name" label={t('preferences.labelName')} />
      <View role="group" aria-label={t('preferences.label.color')} style={styles.colors}>
        {colors.map(([name, color]) => (
          <FilterChip
            key={name}
            label={t(`preferences.color.${name}`)}
            color={color}
            selected={color === chosen}
            onPress={() => choose(color)}
          />
        ))}
      </View>
    </EditorSheet>
  );
}

export function LabelsGroup(): ReactElement | null {
  const { t } = useTranslation();
  const labels = useWorkspaceList('labels');
  if (!may(useMembership().role, 'manageLabels')) return null;
  return (
    <EditableList
      title={t('thread.labels')}
      items={labels}
      adding={{ title: t('preferences.label.new') }}
      renderRow={({ name, color }, edit) => (
        <ListRow title={name} leading={<Dot color={color} />} chevron onPress={edit} />
      )}
      renderEditor={(label, close) => <LabelForm label={label} onClose={close} />}
    />
  );
}

const styles = StyleSheet.create({ colors: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
