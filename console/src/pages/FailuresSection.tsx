import type { Workspace } from '@staff-messaging/contract/workspaces';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../api/lists';
import { dateAndTime, sentenceFor } from '../i18n';
import { EntryRow, Intro, Listing, Pill } from '../ui/Listing';

export function FailuresSection({ id: workspaceId }: Workspace): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Intro text={t('failures.intro')} />
      <Listing
        list={usePagedList('failed-deliveries', { workspaceId })}
        empty={{ icon: CircleCheck, title: t('failures.empty'), hint: t('failures.emptyHint') }}
      >
        {({ id, errorCode, channelName, type, senderName, createdAt, deliveryId }) => (
          <EntryRow
            key={id}
            name={sentenceFor('failure', errorCode) ?? t('failure.channel_refused')}
            badges={<Pill tone="danger">{errorCode}</Pill>}
          >
            <p className="details">
              <time dateTime={createdAt}>{dateAndTime(createdAt)}</time>
              <span>{channelName}</span>
              <span>{t(`failures.type.${type}`)}</span>
              <span>{senderName ?? t('audit.deletedAccount')}</span>
            </p>
            <p className="details">{t('failures.deliveryId', { id: deliveryId })}</p>
          </EntryRow>
        )}
      </Listing>
    </>
  );
}
