import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_GROWTH, space, themedStyles } from '../theme';
import { FittedTitle } from './FittedTitle';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface HeaderProps {
  /** Words, or an element to stand in their place. */
  title: string | ReactElement;
  subtitle?: string;
  /** A tab's own title. */
  large?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Controls below the bar. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  large,
  onBack,
  onClose,
  leading,
  actions,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.bar, large && styles.largeBar]}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            tone="ink"
            mirror
            onPress={onBack}
            style={styles.exit}
          />
        )}
        {onClose && (
          <IconButton icon={X} label={t('common.close')} tone="ink" onPress={onClose} style={styles.exit} />
        )}
        {leading}
        <View style={styles.words}>
          {typeof title === 'string' ? (
            <FittedTitle variant={large ? 'title' : 'heading'}>{title}</FittedTitle>
          ) : (
            title
          )}
          {subtitle ? (
            <Txt variant="preview" tone="inkSoft" numberOfLines={1} maxFontSizeMultiplier={BAR_GROWTH}>
              {subtitle}
            </Txt>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { backgroundColor: palette.panel, borderBottomWidth: 1, borderColor: palette.edge },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  largeBar: { paddingVertical: 10, gap: 10 },
  exit: { marginStart: -space.md, marginEnd: -space.xs },
  words: { flex: 1 },
}));
