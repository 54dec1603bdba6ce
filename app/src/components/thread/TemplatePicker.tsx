import { templateUse } from '@staff-messaging/contract/messages';
import { variableCount, type Template } from '@staff-messaging/contract/templates';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Send from 'lucide-react-native/icons/send';
import { Fragment, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../hooks/useSend';
import { Button, Empty, FormField, schemaResolver, Sheet } from '../../ui';
import { toastSendFailure } from './SendFailure';
import { TemplateOption } from './TemplateOption';
import { WindowClosedNotice } from './WindowClosed';

interface TemplatePickerProps {
  conversationId: string;
  templates: Template[];
  windowClosed: boolean;
  open: boolean;
  onClose: () => void;
}

/** The form lives outside the sheet, so what was typed is still there if the sheet is closed by accident. */
export function TemplatePicker({
  conversationId,
  templates,
  windowClosed,
  open,
  onClose,
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { sendTemplate } = useSend(conversationId);
  const form = useForm({ resolver: schemaResolver(templateUse), defaultValues: { id: '', values: [] } });
  const { control, reset } = form;
  const [id, values] = useWatch({ control, name: ['id', 'values'] });
  const chosen = templates.find((template) => template.id === id);

  function choose(template: Template): void {
    const count = variableCount(template.body);
    reset({ id: template.id, values: Array.from({ length: count }, (_, place) => values[place] ?? '') });
  }

  const send = form.handleSubmit(async (use) => {
    if (!chosen) return;
    await sendTemplate(chosen, use.values);
    reset({ id: '', values: [] });
    onClose();
  });

  const footer = templates.length > 0 && (
    <Button
      icon={Send}
      label={t('thread.template.send')}
      disabled={!chosen}
      busy={form.formState.isSubmitting}
      onPress={() => send().catch(toastSendFailure)}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title={t('thread.template.choose')} footer={footer}>
      {windowClosed && <WindowClosedNotice />}
      {templates.length === 0 && (
        <Empty icon={LayoutTemplate} title={t('thread.template.none')} hint={t('common.askAdministrator')} />
      )}
      {templates.map((template) => (
        <Fragment key={template.id}>
          <TemplateOption
            template={template}
            values={template === chosen ? values : undefined}
            onPress={() => choose(template)}
          />
          {template === chosen &&
            values.map((_, place) => (
              <FormField
                key={place}
                control={control}
                name={`values.${place}`}
                label={t('thread.template.value', { position: place + 1 })}
              />
            ))}
        </Fragment>
      ))}
    </Sheet>
  );
}
