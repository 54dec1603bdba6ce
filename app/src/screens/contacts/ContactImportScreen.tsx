import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleChoice } from '../../components/contact-import/PeopleChoice';
import { ReadingChoice } from '../../components/contact-import/ReadingChoice';
import { ReportList } from '../../components/contact-import/ReportList';
import { SourceChoice } from '../../components/contact-import/SourceChoice';
import { WorkProgress } from '../../components/contact-import/WorkProgress';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useContactImport } from '../../hooks/useContactImport';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useImportSources } from '../../hooks/useImportSources';
import { errorText } from '../../i18n/errors';
import { Header, Screen } from '../../ui';

export function ContactImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, importer] = useContactImport();
  const sources = useImportSources(importer.open);
  const [adjusting, setAdjusting] = useState(false);
  const { file, report, work, saved, choices } = state;
  const leave = (): void => navigation.goBack();
  const previewing = report !== null && !saved && !work;

  function stepBack(): void {
    if (sources.people) sources.closeAddressBook();
    else if (adjusting) setAdjusting(false);
    else if (previewing) importer.reset();
    else leave();
  }
  useHardwareBack(stepBack);

  if (sources.people) {
    return <PeopleChoice people={sources.people} onChoose={sources.choosePeople} onBack={stepBack} />;
  }
  if (report && adjusting) {
    return (
      <ReadingChoice
        columns={report.columns}
        initial={choices}
        onBack={stepBack}
        onApply={(chosen) => {
          setAdjusting(false);
          void importer.readAgain(chosen);
        }}
      />
    );
  }

  const header = (
    <Header
      title={previewing ? t('contactImport.report.preview') : t('contactImport.title')}
      subtitle={report || work ? file?.name : undefined}
      onBack={stepBack}
    />
  );
  return (
    <Screen header={header}>
      <OfflineBanner hint={errorText('offline')} />
      {work && <WorkProgress work={work} onCancel={importer.reset} />}
      {!work && !report && <SourceChoice {...state} sources={sources} />}
      {!work && report && (
        <ReportList
          {...state}
          report={report}
          onAdjust={() => setAdjusting(true)}
          onSave={() => void importer.save()}
          onDone={leave}
        />
      )}
    </Screen>
  );
}
