import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { space, tintFor, usePalette } from '../../theme';
import { Chip, FilterChip } from '../../ui';

type TagChoiceProps = Omit<Parameters<typeof FilterChip>[0], 'color'>;

export function TagChoice(props: TagChoiceProps): ReactElement {
  return <FilterChip color={tintFor(props.label, usePalette()).dot} {...props} />;
}

export function TagStrip({ children }: Pick<ViewProps, 'children'>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export function Wrapping({ children }: Pick<ViewProps, 'children'>): ReactElement {
  return <View style={styles.wrapping}>{children}</View>;
}

export function TagChips({ tags }: { tags: readonly string[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View style={[styles.wrapping, styles.spaced]}>
      {tags.map((tag) => (
        <Chip key={tag} label={tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: 6, paddingHorizontal: space.lg },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  spaced: { rowGap: 6, marginTop: space.xs },
});
