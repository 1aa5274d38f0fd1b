import account from './account.mjs';
import browse from './browse.mjs';
import capture from './capture.mjs';
import evidence from './evidence.mjs';
import languages from './languages.mjs';
import localData from './localData.mjs';
import longText from './longText.mjs';
import lostAccess from './lostAccess.mjs';
import membership from './membership.mjs';
import menu from './menu.mjs';
import profiles from './profiles.mjs';
import projectChanges from './projectChanges.mjs';
import reports from './reports.mjs';
import sync from './sync.mjs';
import team from './team.mjs';

/**
 * A group is `{ deviceOptions, scenes }`. Its scenes share one Device and run in order, each from
 * a new launch. A scene is `async (device, environment)` and captures one or more states.
 */
export const SCENE_GROUPS = [
  account,
  browse,
  localData,
  projectChanges,
  capture,
  evidence,
  reports,
  team,
  menu,
  sync,
  membership,
  lostAccess,
  longText,
  profiles,
  languages,
].flat();
