import Drawer, {
  BottomSheetScrollView,
  useBottomSheetInternal,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, space, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Layer, LAYER_MS } from './Layer';
import { Txt } from './Txt';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Drawn before and after the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The main button, which comes last. */
  footer?: ReactNode;
  children?: ReactNode;
}

const motion = { duration: LAYER_MS };

/** The library remounts a handle whose component changes, so the handle reads its words from here. */
const Heading = createContext<Omit<SheetProps, 'open'>>({ title: '', onClose: () => undefined });

/** A bottom sheet as tall as its content. The content is mounted only while the sheet shows. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    if (props.open) return setLingering(true);
    const timer = setTimeout(() => setLingering(false), LAYER_MS);
    return () => clearTimeout(timer);
  }, [props.open]);
  return props.open || lingering ? <ShownSheet {...props} /> : null;
}

function ShownSheet({ footer, children, ...props }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer label={props.title} open={props.open} onClose={props.onClose}>
      <SheetDrawer {...props} topInset={top + space.xxl}>
        <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
          {children}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </SheetDrawer>
    </Layer>
  );
}

/** A sheet that covers only its parent, so that a field below it keeps the keyboard. Mount it to show it. */
export function DockedSheet(props: Omit<SheetProps, 'open' | 'footer'>): ReactElement {
  return (
    <View role="group" aria-label={props.title} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={props.onClose} style={useStyles().scrim} />
      <SheetDrawer {...props} open topInset={space.sm} />
    </View>
  );
}

function SheetDrawer({
  open,
  topInset,
  children,
  ...heading
}: SheetProps & { topInset: number }): ReactElement {
  const drawer = useRef<Drawer>(null);
  // A drag closes the drawer before its owner is asked. If the owner keeps it open, it comes back.
  const [drags, setDrags] = useState(0);
  useEffect(() => (open ? drawer.current?.expand() : drawer.current?.close()), [open, drags]);

  function dragged(): void {
    if (!open) return;
    heading.onClose();
    setDrags(drags + 1);
  }

  return (
    <Heading value={heading}>
      <Drawer
        ref={drawer}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={topInset}
        animationConfigs={motion}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={Platform.OS !== 'web'}
        handleComponent={Handle}
        backgroundComponent={Panel}
        onClose={dragged}
      >
        <DragOut onDone={dragged} />
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{children}</BottomSheetScrollView>
      </Drawer>
    </Heading>
  );
}

/** The library reports a close only after animating it, so not when a finger has dragged the sheet all the way. */
function DragOut({ onDone }: { onDone: () => void }): null {
  const { animatedIndex, animatedHandleGestureState, animatedContentGestureState } = useBottomSheetInternal();
  useAnimatedReaction(
    () => [animatedHandleGestureState.value, animatedContentGestureState.value].includes(State.ACTIVE),
    (dragging, before) => {
      if (before && !dragging && animatedIndex.value === -1) scheduleOnRN(onDone);
    },
  );
  return null;
}

function Panel({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().panel]} />;
}

function Handle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, leading, trailing, onClose } = useContext(Heading);
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.heading}>
        <View style={styles.titles}>
          {leading}
          <Txt variant="heading" role="heading" style={styles.title}>
            {title}
          </Txt>
          {trailing}
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    backgroundColor: palette.panel,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  grip: {
    width: 40,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: palette.disabledFill,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: space.xl, paddingEnd: space.sm },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1, paddingVertical: space.sm },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  content: { paddingHorizontal: space.xl, paddingTop: space.xs, gap: space.sm },
  footer: { marginTop: space.sm, gap: space.sm },
}));
