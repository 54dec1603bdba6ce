import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsent } from '../../hooks/useUnsent';
import { Card, ListRow, Sheet } from '../../ui';
import { UnsentCard } from './UnsentCard';

/** The way to the Unsent list, shown only while the list has something in it. */
export function UnsentGroup(): ReactElement | null {
  const { t } = useTranslation();
  const items = useUnsent();
  const [open, setOpen] = useState(false);
  if (items.length === 0 && open) setOpen(false);
  if (items.length === 0) return null;
  return (
    <>
      <Card flush>
        <ListRow
          icon={FileClock}
          title={t('settings.unsent.title')}
          subtitle={t('settings.unsent.count', { count: items.length })}
          chevron
          onPress={() => setOpen(true)}
        />
      </Card>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('settings.unsent.title')}>
        {items.map((item) => (
          <UnsentCard key={item.id} item={item} />
        ))}
      </Sheet>
    </>
  );
}
