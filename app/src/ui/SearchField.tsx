import { limits } from '@staff-messaging/contract/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, props.value === '' && styles.empty, focused && styles.focused]}>
      <Icon glyph={Search} size={18} tone="inkFaint" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.queryChars}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: 14,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  empty: { paddingEnd: space.sm },
  focused: { borderColor: palette.accent },
  input: { flex: 1, minHeight: TOUCH, fontSize: 15 },
}));
