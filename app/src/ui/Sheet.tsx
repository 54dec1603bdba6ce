import Drawer, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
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
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Layer, LAYER_MS } from './Layer';
import { Txt } from './Txt';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** The main button, which comes last. */
  footer?: ReactNode;
  children?: ReactNode;
}

const motion = { duration: LAYER_MS };

/** The library remounts a handle whose component changes, so the handle reads its words from here. */
const Heading = createContext<Pick<SheetProps, 'title' | 'onClose'>>({ title: '', onClose: () => undefined });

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

function ShownSheet({ open, onClose, title, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const drawer = useRef<Drawer>(null);
  // A drag closes the drawer before its owner is asked. If the owner keeps it open, it comes back.
  const [drags, setDrags] = useState(0);
  useEffect(() => (open ? drawer.current?.expand() : drawer.current?.close()), [open, drags]);

  function dragged(): void {
    if (!open) return;
    onClose();
    setDrags(drags + 1);
  }

  return (
    <Layer label={title} open={open} onClose={onClose}>
      <Heading value={{ title, onClose }}>
        <Drawer
          ref={drawer}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + space.xxl}
          animationConfigs={motion}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableContentPanningGesture={Platform.OS !== 'web'}
          handleComponent={Handle}
          backgroundComponent={Panel}
          onClose={dragged}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
              {children}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetScrollView>
        </Drawer>
      </Heading>
    </Layer>
  );
}

function Panel({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().panel]} />;
}

function Handle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, onClose } = useContext(Heading);
  return (
    <View>
      <View style={styles.grip} />
      <View style={styles.heading}>
        <Txt variant="heading" role="heading" style={styles.title}>
          {title}
        </Txt>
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
  title: { flex: 1 },
  content: { paddingHorizontal: space.xl, paddingTop: space.xs, gap: space.sm },
  footer: { marginTop: space.sm, gap: space.sm },
}));
