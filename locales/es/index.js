import account from './account.json';
import common from './common.json';
import errors from './errors.json';
import events from './events.json';
import evidence from './evidence.json';
import findings from './findings.json';
import map from './map.json';
import markup from './markup.json';
import menu from './menu.json';
import projects from './projects.json';
import reports from './reports.json';
import team from './team.json';

export default {
  account,
  common,
  errors,
  events,
  evidence,
  findings,
  map,
  markup,
  menu,
  projects,
  reports,
  team,
};
