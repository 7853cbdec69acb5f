import { backup } from './en/backup';
import { bedDetail } from './en/bedDetail';
import { bedEditor } from './en/bedEditor';
import { calendar } from './en/calendar';
import { climate } from './en/climate';
import { common } from './en/common';
import { crops } from './en/crops';
import { garden } from './en/garden';
import { identify } from './en/identify';
import { journal } from './en/journal';
import { light } from './en/light';
import { location } from './en/location';
import { onboarding } from './en/onboarding';
import { paywall } from './en/paywall';
import { plantings } from './en/plantings';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { sowing } from './en/sowing';
import { sunRibbon } from './en/sunRibbon';
import { tasks } from './en/tasks';
import { tools } from './en/tools';

export const englishResources = {
  backup,
  bedDetail,
  bedEditor,
  calendar,
  climate,
  common,
  crops,
  garden,
  identify,
  journal,
  light,
  location,
  onboarding,
  paywall,
  plantings,
  reminders,
  settings,
  sowing,
  sunRibbon,
  tasks,
  tools,
} as const;
