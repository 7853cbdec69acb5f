import type { TaskKind } from '../../domain/records/planting';
import type { IconName } from '../ui/Icon';

export const TASK_ICONS: Record<TaskKind, IconName> = {
  startIndoors: 'home-outline',
  directSow: 'seed-outline',
  transplant: 'shovel',
  lastSow: 'timer-sand',
  harvestStart: 'basket-outline',
};
