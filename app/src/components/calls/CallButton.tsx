import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, IconButton } from '../../ui';
import { useCallSheet } from './useCallSheet';

interface CallButtonProps {
  phones: readonly string[];
  shape: 'icon' | 'pill';
  style?: StyleProp<ViewStyle>;
}

export function CallButton({ phones, shape, style }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const { call, sheet } = useCallSheet();
  const button = { icon: Phone, label: t('calls.call'), onPress: () => call(phones), style };
  return (
    <>
      {shape === 'icon' ? (
        <IconButton tone="accent" {...button} />
      ) : (
        <Button variant="soft" pill small {...button} />
      )}
      {sheet}
    </>
  );
}
