import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUserSession } from '../../auth/contexts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { themedStyles, TOUCH } from '../../theme';
import { Avatar, Icon, Sheet, Tap } from '../../ui';
import { WorkspaceChoices } from './WorkspaceChoices';

/** The Inbox avatar, which opens the workspace picker. Its dot means that another workspace has unread messages. */
export function WorkspaceButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName } = useCurrentUser();
  const { workspaces } = useUserSession();
  const state = useStore(workspaces.store);
  const [open, setOpen] = useState(false);
  const unreadElsewhere = state.memberships?.some(
    ({ workspaceId, unreadCount }) => workspaceId !== state.current?.workspaceId && unreadCount > 0,
  );

  function choose(workspaceId: string): void {
    setOpen(false);
    workspaces.choose(workspaceId);
  }

  return (
    <>
      <Tap
        aria-label={t('workspaces.switch')}
        accessibilityHint={unreadElsewhere ? t('workspaces.unreadElsewhere') : undefined}
        onPress={() => setOpen(true)}
      >
        <Avatar name={displayName} size={TOUCH} />
        <View style={styles.chevron}>
          <Icon glyph={ChevronDown} size={12} tone="onFill" />
        </View>
        {unreadElsewhere && <View style={styles.dot} />}
      </Tap>
      {/* Goes with the workspace: sliding it away would hold up the next one's rows. */}
      <Sheet
        key={state.current?.key}
        open={open}
        onClose={() => setOpen(false)}
        title={t('workspaces.switch')}
      >
        <WorkspaceChoices state={state} onChoose={choose} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chevron: {
    position: 'absolute',
    bottom: -3,
    end: -3,
    padding: 2,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: palette.panel,
    backgroundColor: palette.accentFill,
  },
  dot: {
    position: 'absolute',
    top: -1,
    end: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.panel,
    backgroundColor: palette.dangerFill,
  },
}));
