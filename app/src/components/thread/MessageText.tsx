import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { i18n } from '../../i18n';
import { textDirection } from '../../i18n/direction';
import { splitLinks } from '../../lib/links';
import { toast, Txt } from '../../ui';
import type { BubbleLook } from './bubble-look';
import { copyMessage } from './copy-message';

/** A message's words or caption, in their own direction, with web addresses that can be tapped. */
export function MessageText({ body, look }: { body: string; look: BubbleLook }): ReactElement {
  function open(url: string): void {
    Linking.openURL(url).catch(() => toast({ kind: 'error', title: i18n.t('thread.linkFailed') }));
  }
  return (
    <Txt
      tone={look.text}
      direction={textDirection(body)}
      accessibilityActions={[{ name: 'copy', label: i18n.t('common.copy') }]}
      onAccessibilityAction={() => copyMessage(body)}
    >
      {splitLinks(body).map(({ text, url }, place) =>
        url ? (
          <Txt key={place} role="link" tone={look.link} onPress={() => open(url)} style={styles.link}>
            {text}
          </Txt>
        ) : (
          text
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
