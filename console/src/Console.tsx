import { Building2, ListChecks, LogOut, ScrollText, UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Redirect, Route, Switch } from 'wouter';
import { queryClient, useWholeList } from './api/lists';
import { useAdminSession } from './api/session';
import { TokenForm } from './forms/TokenForm';
import { AccountsPage } from './pages/AccountsPage';
import { AuditPage } from './pages/AuditPage';
import { FirstStepsPage } from './pages/FirstStepsPage';
import { WorkspacePage } from './pages/WorkspacePage';
import { WorkspacesPage } from './pages/WorkspacesPage';
import { DialogHost, Modal } from './ui/dialogs';
import { Unready } from './ui/Listing';
import { NavLink, PageTitle } from './ui/navigation';
import { Notice } from './ui/Notice';

function leaveConsole(): void {
  useAdminSession.setState({ token: null, refused: false });
  queryClient.clear();
}

function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <p className="wordmark">
      {t('shell.product')} <span className="pill">{t('shell.console')}</span>
    </p>
  );
}

function Landing(): ReactElement {
  const workspaces = useWholeList('workspaces');
  if (!workspaces.data) return <Unready list={workspaces} />;
  return <Redirect replace to={workspaces.data.length === 0 ? '/start' : '/workspaces'} />;
}

export function Console(): ReactElement {
  const { t } = useTranslation();
  const { token, refused } = useAdminSession();
  if (token === null) {
    return (
      <main className="door">
        <div>
          <Wordmark />
          <PageTitle>{t('token.title')}</PageTitle>
          <TokenForm />
        </div>
      </main>
    );
  }
  return (
    <div className="shell">
      <header>
        <Wordmark />
        <nav aria-label={t('shell.sections')}>
          <NavLink href="/start">
            <ListChecks aria-hidden />
            {t('start.title')}
          </NavLink>
          <NavLink href="/workspaces">
            <Building2 aria-hidden />
            {t('workspaces.title')}
          </NavLink>
          <NavLink href="/accounts">
            <UsersRound aria-hidden />
            {t('accounts.title')}
          </NavLink>
          <NavLink href="/audit">
            <ScrollText aria-hidden />
            {t('audit.title')}
          </NavLink>
        </nav>
        <button className="quiet" onClick={leaveConsole}>
          <LogOut aria-hidden />
          {t('shell.signOut')}
        </button>
      </header>
      <main>
        <Switch>
          <Route path="/start" component={FirstStepsPage} />
          <Route path="/workspaces" component={WorkspacesPage} />
          <Route path="/workspaces/:id/:section">
            {(params) => <WorkspacePage key={params.id} {...params} />}
          </Route>
          <Route path="/accounts" component={AccountsPage} />
          <Route path="/audit" component={AuditPage} />
          <Route component={Landing} />
        </Switch>
      </main>
      <DialogHost />
      {refused && (
        <Modal title={t('token.changed')}>
          <TokenForm />
        </Modal>
      )}
      <Notice />
    </div>
  );
}
