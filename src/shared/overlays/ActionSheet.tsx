import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'accent'> {
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Column gap="sm">
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
