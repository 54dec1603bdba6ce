import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { hasLargeText, space } from '../../theme';
import { Banner, Button, Txt } from '../../ui';

export function WindowClosedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      inset
      kind="danger"
      icon={ClockAlert}
      title={t('thread.window.closed')}
      body={t('thread.window.closedHint')}
    />
  );
}

interface WindowClosedProps {
  conversationId: string;
  onChooseTemplate: () => void;
}

/** Stands where the composer was. A draft stays in sight, and is back in the composer once the customer writes. */
export function WindowClosed({ conversationId, onChooseTemplate }: WindowClosedProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(conversationId, 'text')?.body;
  return (
    <View style={styles.closed}>
      {draft ? (
        <Txt variant="preview" tone="inkSoft" numberOfLines={3} selectable>
          <Txt weight={600} tone="danger">{`${t('inbox.draft')} `}</Txt>
          {draft}
        </Txt>
      ) : null}
      {/* In large text it would hide the messages. The header and the picker say it too. */}
      {!hasLargeText() && <WindowClosedNotice />}
      <Button icon={LayoutTemplate} label={t('thread.template.choose')} onPress={onChooseTemplate} />
    </View>
  );
}

const styles = StyleSheet.create({ closed: { gap: space.sm, margin: space.md, marginTop: 6 } });
