import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { Dialog, Txt } from '../../ui';

interface MicrophoneDialogProps {
  open: boolean;
  onClose(): void;
}

/** Says why the microphone is needed after it was refused, and how to allow it. */
export function MicrophoneDialog({ open, onClose }: MicrophoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useSystemSettings();
  return (
    <Dialog
      open={open}
      onClose={onClose}
      icon={MicOff}
      title={t('voice.permission.title')}
      body={t('voice.permission.why')}
      confirmLabel={openSettings ? t('common.openSettings') : undefined}
      onConfirm={() => {
        onClose();
        openSettings?.();
      }}
    >
      {!openSettings && (
        <Txt variant="hint" weight={600} center>
          {t('voice.permission.inBrowser')}
        </Txt>
      )}
    </Dialog>
  );
}
