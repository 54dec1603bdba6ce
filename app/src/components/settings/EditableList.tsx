import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { Card, ListRow } from '../../ui';

interface EditableListProps<Item> {
  title: string;
  items: readonly Item[];
  adding: { title: string; subtitle?: string };
  renderRow(item: Item, edit: () => void): ReactElement;
  /** `item` is absent for a new one. */
  renderEditor(item: Item | undefined, close: () => void): ReactElement;
}

/** A card of rows that each open an editor, and a last row that opens an empty one. */
export function EditableList<Item extends { id: string }>(props: EditableListProps<Item>): ReactElement {
  const { title, items, adding, renderRow, renderEditor } = props;
  const [editing, setEditing] = useState<{ item?: Item }>();
  return (
    <Card title={title} flush>
      {items.map((item) => (
        <Fragment key={item.id}>{renderRow(item, () => setEditing({ item }))}</Fragment>
      ))}
      <ListRow icon={Plus} {...adding} onPress={() => setEditing({})} />
      {editing && renderEditor(editing.item, () => setEditing(undefined))}
    </Card>
  );
}
