import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { Plus, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openDialog } from './dialogs';

type ListQuery<Item> = UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;

/** What stands in for a list that is still loading or could not be read. */
export function Unready({ list }: { list: ListQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (list.isPending)
    return <div className="card skeleton" role="progressbar" aria-label={t('common.loading')} />;
  return (
    list.error && (
      <div role="alert" className="callout danger">
        <p>{list.error.message}</p>
        <button onClick={() => void list.refetch()}>{t('common.tryAgain')}</button>
      </div>
    )
  );
}

interface ListingProps<Item> {
  list: ListQuery<Item>;
  empty: { icon: LucideIcon; title: string; hint: string };
  children: (item: Item) => ReactElement;
}

export function Listing<Item>({ list, empty, children }: ListingProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Unready list={list} />
      {list.data?.length === 0 && (
        <div className="card empty">
          <empty.icon aria-hidden />
          <h2>{empty.title}</h2>
          <p className="hint">{empty.hint}</p>
        </div>
      )}
      {Boolean(list.data?.length) && <ul className="card rows">{list.data?.map(children)}</ul>}
      {'hasNextPage' in list && list.hasNextPage && (
        <button onClick={() => void list.fetchNextPage({ cancelRefetch: false })}>{t('common.more')}</button>
      )}
    </>
  );
}

export interface RowAction {
  label: string;
  run: () => void;
  destructive?: boolean;
}

interface EntryRowProps {
  name: string;
  /** Makes the name a link. */
  href?: string;
  badges?: ReactNode;
  actions?: (RowAction | false)[];
  children?: ReactNode;
}

export function EntryRow({ name, href, badges, actions = [], children }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const offered = actions.filter((action) => action !== false);
  return (
    <li>
      <div className="facts">
        <div className="headline">
          <strong dir="auto">{href ? <a href={href}>{name}</a> : name}</strong>
          {badges}
        </div>
        {children}
      </div>
      {offered.length > 0 && (
        <div className="actions">
          {offered.map(({ label, run, destructive }, place) => (
            <button
              key={place}
              className={destructive ? 'quiet danger' : 'quiet'}
              aria-label={t('common.actionOn', { action: label, name })}
              onClick={run}
            >
              {label}
            </button>
          ))}
        </div>
      )}
    </li>
  );
}

export function Pill({
  tone,
  children,
}: {
  tone?: 'good' | 'caution' | 'danger';
  children: string;
}): ReactElement {
  return <span className={`pill ${tone ?? ''}`}>{children}</span>;
}

export function AddButton({ opens, children }: { opens: ReactElement; children: string }): ReactElement {
  return (
    <button className="main" onClick={() => openDialog(opens)}>
      <Plus aria-hidden />
      {children}
    </button>
  );
}

/** What a page is for, beside its main action. */
export function Intro({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <div className="intro">
      <p>{text}</p>
      {children}
    </div>
  );
}
