import i18n from '../../locales';
import { formatRelativeTime } from '../../utils/formatDate';
import { ALL_PERMISSIONS } from '../../utils/team';

/** Returns the profile's name, marked when it is one member's customized copy. */
export const formatProfileName = (profile) =>
  profile?.customForUserId ? i18n.t('team:profile.customName', profile) : profile?.name;

/** Returns one line that says what `permissions` allow. */
export const summarizePermissions = (permissions) => {
  if (permissions.length === 0) return i18n.t('team:profile.noPermissions');
  if (permissions.length === ALL_PERMISSIONS.length) return i18n.t('team:profile.allPermissions');
  return ALL_PERMISSIONS.filter((permission) => permissions.includes(permission))
    .map((permission) => i18n.t(`team:permissions.${permission}.label`))
    .join(', ');
};

/** "2 h ago", or "Never" for null. */
export const formatLastSync = (lastSyncAt) =>
  lastSyncAt ? formatRelativeTime(lastSyncAt) : i18n.t('team:member.neverSynced');

/** Returns the names of the `projects` whose ids are in `projectIds`, or "" for none. */
export const formatProjectNames = (projects, projectIds) =>
  projects
    .filter(({ id }) => projectIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
