import type { ExportFormat } from '@staff-messaging/contract/contact-import';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ApiFailure } from '../../api/failure';
import { useContactExport } from '../../hooks/useContactExport';
import { errorText } from '../../i18n/errors';
import { Card, Divider, FieldError, ListRow, Sheet, type Glyph } from '../../ui';

interface ExportSheetProps {
  open: boolean;
  onClose: () => void;
}

export function ExportSheet({ open, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const exporting = useContactExport();

  const formatRow = (format: ExportFormat, icon: Glyph): ReactElement => (
    <ListRow
      icon={icon}
      title={t(`contactImport.export.${format}`)}
      subtitle={t(`contactImport.export.${format}Hint`)}
      trailing={exporting.isPending && exporting.variables === format && <ActivityIndicator />}
      disabled={exporting.isPending}
      // The sheet stays until the share sheet has gone: iOS cannot present over one that is closing.
      onPress={() => exporting.mutate(format, { onSuccess: onClose })}
    />
  );

  return (
    <Sheet open={open} title={t('contactImport.export.title')} onClose={onClose}>
      <Card flush>
        {formatRow('csv', Table)}
        <Divider />
        {formatRow('vcf', ContactRound)}
      </Card>
      {exporting.error && <FieldError error={errorText((exporting.error as ApiFailure).code)} />}
    </Sheet>
  );
}
