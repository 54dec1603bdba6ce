import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { bisect } from '../../lib/bisect';
import { sectionsOf, type BookEntry, type BookSection } from '../../lib/contacts/book-entry';
import { space, themedStyles } from '../../theme';
import { EvenList, Txt } from '../../ui';
import { ContactRow, type RowActions } from './ContactRow';
import { IndexRail, RAIL_WIDTH } from './IndexRail';

interface LetteredListProps extends RowActions {
  entries: readonly BookEntry[];
  selectedIds: ReadonlySet<string> | null;
}

type Item = BookEntry | BookSection;

const isLetter = (item: Item | undefined): item is BookSection | undefined => !item || 'heading' in item;
const keyOf = (item: Item): string => ('heading' in item ? item.heading : item.id);
const typeOf = (item: Item): string => (isLetter(item) ? 'letter' : 'contact');
/** A list that a colleague adds to at the top would otherwise open with the new row hidden above it. */
const UNANCHORED = { disabled: true };
/** Fewer contacts than this are quicker to scroll than to index. */
const RAIL_FROM = 8;

export function LetteredList({
  entries,
  selectedIds,
  onPress,
  onLongPress,
}: LetteredListProps): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const sections = useMemo(() => sectionsOf(entries), [entries]);
  const items = useMemo(
    () =>
      ([] as Item[]).concat(
        ...sections.flatMap((section) => [[section], entries.slice(section.start, section.end)]),
      ),
    [entries, sections],
  );
  const letters = useMemo(() => sections.map(({ start }, section) => start + section), [sections]);
  const [current, setCurrent] = useState(0);
  const [pinned, setPinned] = useState(-1);
  const railed = !selectedIds && entries.length >= RAIL_FROM && sections.length > 1;
  const jumps = useRef({ wanted: 0, running: false });

  // A jump takes a few frames and a finger is quicker, so letters passed meanwhile are skipped.
  async function jump(section: number): Promise<void> {
    setCurrent(section);
    jumps.current.wanted = section;
    if (jumps.current.running) return;
    jumps.current.running = true;
    for (let reached = -1; reached !== jumps.current.wanted;) {
      reached = jumps.current.wanted;
      await list.current?.scrollToIndex({ index: letters[reached] ?? 0, animated: false });
    }
    jumps.current.running = false;
  }

  const onOffset = useCallback(
    (offset: number) => {
      const topOf = (section: number): number => list.current?.getLayout(letters[section] ?? 0)?.y ?? 0;
      const atTop = bisect(0, letters.length, (section) => topOf(section) <= offset + 1) - 1;
      setPinned(offset > 0 ? atTop : -1);
      if (!jumps.current.running) setCurrent(Math.max(0, atTop));
    },
    [letters],
  );

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) =>
      'heading' in item ? (
        <Txt variant="label" tone="inkSoft" role="heading" style={styles.letter}>
          {item.heading}
        </Txt>
      ) : (
        <ContactRow
          entry={item}
          first={isLetter(items[index - 1])}
          last={isLetter(items[index + 1])}
          checked={selectedIds?.has(item.id)}
          onPress={onPress}
          onLongPress={onLongPress}
          style={railed ? styles.besideRail : styles.gutter}
        />
      ),
    [items, railed, selectedIds, onPress, onLongPress, styles],
  );

  return (
    <View style={styles.fill}>
      <EvenList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={UNANCHORED}
        onOffset={onOffset}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!railed}
        contentContainerStyle={styles.content}
      />
      {/* Not the list's own sticky heading, which a browser renders again on every frame of a scroll. */}
      {sections[pinned] && (
        <Txt aria-hidden variant="label" tone="inkSoft" style={[styles.letter, styles.pinned]}>
          {sections[pinned].heading}
        </Txt>
      )}
      {railed && <IndexRail sections={sections} current={current} onJump={(section) => void jump(section)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: space.lg },
  gutter: { marginHorizontal: space.lg },
  besideRail: { marginStart: space.lg, marginEnd: RAIL_WIDTH },
  letter: { paddingHorizontal: space.lg + 14, paddingTop: space.sm, paddingBottom: 5 },
  pinned: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: palette.canvas },
}));
