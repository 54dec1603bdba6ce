import { fillTemplate, type Template } from '@staff-messaging/contract/templates';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { textDirection } from '../../i18n/direction';
import { radius, space, themedStyles } from '../../theme';
import { CheckMark, Icon, Tap, Txt } from '../../ui';

interface TemplateOptionProps {
  template: Template;
  /** Set on the chosen one, which previews them in its text. */
  values: string[] | undefined;
  onPress: () => void;
}

export function TemplateOption({ template, values, onPress }: TemplateOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = values !== undefined;
  return (
    <Tap role="radio" checked={chosen} onPress={onPress} style={[styles.option, chosen && styles.chosen]}>
      <CheckMark checked={chosen} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Txt variant="control" weight={700} style={styles.name}>
            {template.name}
            <Txt variant="caption" tone="inkFaint">{`  ${template.language}`}</Txt>
          </Txt>
          <View style={styles.approved}>
            <Icon glyph={CircleCheck} size={13} tone="good" />
            <Txt variant="micro" weight={600} tone="good">
              {t('thread.template.approved')}
            </Txt>
          </View>
        </View>
        <Txt
          variant="preview"
          tone="inkSoft"
          direction={textDirection(template.body)}
          numberOfLines={chosen ? undefined : 1}
        >
          {template.body.split(/(\{\{[^{}]*\}\})/).map((piece, place) =>
            chosen && place % 2 === 1 ? (
              <Txt key={place} weight={600} tone="accent">
                {fillTemplate(piece, values)}
              </Txt>
            ) : (
              piece
            ),
          )}
        </Txt>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.option,
    borderColor: palette.edge,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  approved: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
