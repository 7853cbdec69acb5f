import type { TaskKind } from '../../domain/records/planting';
import type { AccentName } from './colors';

export const TASK_ACCENTS: Record<TaskKind, AccentName> = {
  startIndoors: 'purple',
  directSow: 'green',
  transplant: 'blue',
  lastSow: 'orange',
  harvestStart: 'yellow',
};

export const LIGHT_ACCENTS = {
  full: 'yellow',
  part: 'green',
  shade: 'slate',
} satisfies Record<string, AccentName>;
