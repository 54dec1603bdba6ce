import attendance from './attendance.json';
import calls from './calls.json';
import common from './common.json';
import contactImport from './contactImport.json';
import contacts from './contacts.json';
import files from './files.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import preferences from './preferences.json';
import quickReplies from './quickReplies.json';
import settings from './settings.json';
import signIn from './signIn.json';
import thread from './thread.json';
import voice from './voice.json';
import workspaces from './workspaces.json';

export const english = {
  common,
  signIn,
  workspaces,
  inbox,
  thread,
  attendance,
  voice,
  contacts,
  contactImport,
  calls,
  settings,
  files,
  quickReplies,
  preferences,
  notifications,
};
