import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Backdrop } from '../../components/sign-in/Backdrop';
import { Welcome } from '../../components/sign-in/Welcome';
import type { ServerAddressProblem } from '../../lib/server-address';
import { Button } from '../../ui';

interface StartProblemScreenProps {
  problem: ServerAddressProblem | 'unreadable';
  onRetry?: () => void;
}

export function StartProblemScreen({ problem, onRetry }: StartProblemScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Backdrop>
      <Welcome title={t('signIn.problem.title')} subtitle={t(`signIn.problem.${problem}`)} />
      {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
    </Backdrop>
  );
}
