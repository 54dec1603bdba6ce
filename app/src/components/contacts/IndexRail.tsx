import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import type { BookSection } from '../../lib/contacts/book-entry';
import { railStops } from '../../lib/contacts/rail-stops';
import { radius, themedStyles, TOUCH } from '../../theme';
import { sliderProps, Txt } from '../../ui';

interface IndexRailProps {
  sections: readonly BookSection[];
  current: number;
  onJump: (section: number) => void;
}

export const RAIL_WIDTH = 28;
const LEAST_STOP_HEIGHT = 15;
const MOST_STOP_HEIGHT = 22;
const BUBBLE = 56;

/** One control, dragged or stepped through. Where the letters don't fit, some are drawn and all can be reached. */
export function IndexRail({ sections, current, onJump }: IndexRailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stops = useMemo(() => railStops(sections), [sections]);
  const [room, setRoom] = useState(0);
  const [held, setHeld] = useState<number | null>(null);
  const top = useRef(0);
  const height = Math.min(room, stops.length * MOST_STOP_HEIGHT);
  const stopHeight = height / stops.length;
  const every = Math.ceil(LEAST_STOP_HEIGHT / stopHeight);
  const active = stops.findIndex(({ section, empty }) => section === current && !empty);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const at = Math.max(
      0,
      Math.min(stops.length - 1, Math.floor((nativeEvent.pageY - top.current) / stopHeight)),
    );
    if (at === held) return;
    setHeld(at);
    onJump(stops[at]?.section ?? 0);
  }

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <View
        {...sliderProps({
          label: t('contacts.index'),
          value: current,
          max: sections.length - 1,
          valueText: sections[current]?.heading,
          onStep: (by) => sections[current + by] && onJump(current + by),
        })}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          top.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
          follow(event);
        }}
        onResponderMove={follow}
        onResponderRelease={() => setHeld(null)}
        onResponderTerminate={() => setHeld(null)}
        style={[styles.rail, { height }]}
      >
        {stops.map(({ heading, empty }, at) =>
          at === active || (at % every === 0 && (active === -1 || Math.abs(at - active) >= every)) ? (
            <View
              key={at}
              style={[styles.stop, { top: (at + 0.5) * stopHeight - 9 }, at === active && styles.active]}
            >
              <Txt
                variant="micro"
                weight={empty ? 400 : 700}
                tone={at === active ? 'onFill' : empty ? 'inkFaint' : 'inkSoft'}
                allowFontScaling={false}
              >
                {heading}
              </Txt>
            </View>
          ) : null,
        )}
      </View>
      {held !== null && (
        <View
          aria-hidden
          style={[styles.bubble, { top: Math.max(0, (held + 0.5) * stopHeight - BUBBLE / 2) }]}
        >
          <Txt variant="title" tone="onFill" allowFontScaling={false}>
            {stops[held]?.heading}
          </Txt>
        </View>
      )}
    </View>
  );
}

const disc = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
  pointerEvents: 'none',
} as const;

const useStyles = themedStyles((palette) => ({
  room: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    end: 0,
    width: TOUCH,
    zIndex: 3,
    pointerEvents: 'box-none',
  },
  // A browser would otherwise select the letters, or take the drag for a scroll.
  rail: { userSelect: 'none', touchAction: 'none' } as ViewStyle,
  stop: { ...disc, end: (RAIL_WIDTH - 18) / 2, width: 18, height: 18 },
  active: { backgroundColor: palette.accentFill },
  bubble: { ...disc, end: TOUCH + 8, width: BUBBLE, height: BUBBLE, backgroundColor: palette.accentFill },
}));
