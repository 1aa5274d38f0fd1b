import { DEMO_USERS } from '../../seed/demoUsers.mjs';

export const [ADMINISTRATOR, MANAGER, AGENT, VIEWER] = DEMO_USERS.map(({ email }) => ({ email }));

export const EVIDENCE_LIST_QUERY = /\$severity IS NULL/;
export const PIN_QUERY = /AS pins/;

export const openProject = (device) => device.pressControl(/^Riverside Depot/);

export async function openEvent(device, title = /^Retaining wall survey/) {
  await openProject(device);
  await device.pressControl(title);
}

export async function openRecord(device) {
  await openEvent(device);
  await device.pressControl(/Drain cover displaced/);
}

/** Presses the control `name`, and answers its file picker with `file`: a path or a payload. */
export async function selectFile(device, name, file) {
  const [fileChooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.pressControl(name),
  ]);
  await fileChooser.setFiles(file);
}

/** Gives the member with `memberEmail` the profile `profileName`, through the ApiClient `client`. */
export async function assignProfile(client, memberEmail, profileName) {
  const members = await client.sendRequest('GET', '/members');
  const profiles = await client.sendRequest('GET', '/profiles');
  const { id } = members.find(({ email }) => email === memberEmail);
  const profileId = profiles.find(({ name }) => name === profileName).id;
  await client.sendRequest('PATCH', `/members/${id}`, { profileId });
}

/** Captures the loading and error states of the screen that `names` open and that requests `pathname`. */
export async function captureRequestStates(device, pathname, ...names) {
  await device.stallRequests(pathname);
  await device.pressControl(...names);
  await device.captureImmediately('loading');
  await device.page.reload();
  await device.failRequests(pathname);
  await device.pressControl(...names);
  await device.captureState('error', 'Try again');
  await device.restoreNetwork();
  await device.pressControl('Try again');
}

/**
 * Captures the loading and error states of the screen that `names` open and that runs a local
 * statement matching `pattern`, as `PREFIX-loading` and `PREFIX-error`. Ends with the screen loaded.
 */
export async function captureQueryStates(device, { prefix, pattern }, ...names) {
  await device.stallQueries(pattern);
  await device.pressControl(...names);
  await device.captureImmediately(`${prefix}-loading`);
  await device.failQueries(pattern);
  await device.captureState(`${prefix}-error`, 'Try again');
  await device.restoreQueries();
  await device.pressControl('Try again');
}
