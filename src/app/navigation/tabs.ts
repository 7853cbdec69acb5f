import type { PageName, TabName } from '../../shared/navigation/routes';
import type { IconName } from '../../shared/ui/Icon';

export interface Tab {
  name: TabName;
  firstPageName: PageName;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: Tab[] = [
  { name: 'GardenTab', firstPageName: 'Garden', icon: 'sprout-outline', selectedIcon: 'sprout' },
  {
    name: 'CalendarTab',
    firstPageName: 'Calendar',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  { name: 'IdentifyTab', firstPageName: 'Identify', icon: 'camera-outline', selectedIcon: 'camera' },
  {
    name: 'JournalTab',
    firstPageName: 'Journal',
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  { name: 'ToolsTab', firstPageName: 'Tools', icon: 'toolbox-outline', selectedIcon: 'toolbox' },
];
