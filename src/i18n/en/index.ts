import { about } from './about';
import { alarms } from './alarms';
import { background } from './background';
import { billing } from './billing';
import { calculations } from './calculations';
import { cells } from './cells';
import { chart } from './chart';
import { common } from './common';
import { dashboard } from './dashboard';
import { devices } from './devices';
import { forms } from './forms';
import { links } from './links';
import { live } from './live';
import { logDetail } from './logDetail';
import { logList } from './logList';
import { logs } from './logs';
import { more } from './more';
import { plans } from './plans';
import { proofTests } from './proofTests';
import { repeater } from './repeater';
import { report } from './report';
import { settings } from './settings';
import { simulation } from './simulation';
import { watch } from './watch';

export const en = {
  about,
  alarms,
  background,
  billing,
  calculations,
  cells,
  chart,
  common,
  dashboard,
  devices,
  forms,
  links,
  live,
  logDetail,
  logList,
  logs,
  more,
  plans,
  proofTests,
  repeater,
  report,
  settings,
  simulation,
  watch,
} as const;
