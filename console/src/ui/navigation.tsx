import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'wouter';

/** It is the current one on its own page and on those below it. */
export function NavLink({ href, children }: { href: string; children: ReactNode }): ReactElement {
  const [location] = useLocation();
  return (
    <Link href={href} aria-current={location.startsWith(href) ? 'page' : undefined}>
      {children}
    </Link>
  );
}

export function PageTitle({ children: page }: { children: string }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    document.title = t('shell.windowTitle', { page });
  }, [page, t]);
  return <h1 dir="auto">{page}</h1>;
}
