import { Check, Copy } from 'lucide-react';
import { useId, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function Copyable({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  const box = useRef<HTMLTextAreaElement>(null);
  const [outcome, setOutcome] = useState<'copied' | 'copyFailed'>();

  async function copy(): Promise<void> {
    box.current?.select();
    try {
      await navigator.clipboard.writeText(value);
      setOutcome('copied');
    } catch {
      setOutcome('copyFailed');
    }
  }

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <div className="copyable">
        <textarea id={id} ref={box} readOnly dir="ltr" value={value} />
        <button type="button" aria-label={t('common.copy', { name: label })} onClick={() => void copy()}>
          {outcome === 'copied' ? <Check aria-hidden /> : <Copy aria-hidden />}
        </button>
      </div>
      <p className="hint" aria-live="polite">
        {outcome && t(`common.${outcome}`)}
      </p>
    </div>
  );
}
