import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Sheet } from '../overlays/Sheet';
import { radii, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { Choice } from '../ui/SegmentedControl';
import { Touchable } from '../ui/Touchable';

export interface DetailedChoice<Value> extends Choice<Value> {
  description?: string;
  leading?: ReactNode;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly DetailedChoice<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A virtualised list of choices that closes when one is picked. */
export function ChoiceSheet<Value>({ title, choices, value, onChange, onClose }: ChoiceSheetProps<Value>) {
  const styles = useStyles();

  function renderChoice({ item }: { item: DetailedChoice<Value> }) {
    const isSelected = item.value === value;
    return (
      <Touchable
        role="radio"
        label={item.description ? `${item.label}, ${item.description}` : item.label}
        aria-checked={isSelected}
        style={[styles.choice, isSelected && styles.selectedChoice]}
        onPress={() => {
          onClose();
          onChange(item.value);
        }}
      >
        <ListRow
          title={item.label}
          subtitle={item.description}
          leading={item.leading}
          trailing={isSelected && <Icon name="check" tone="green" />}
        />
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <FlatList
        data={choices}
        keyExtractor={(choice) => String(choice.value)}
        renderItem={renderChoice}
        initialNumToRender={24}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingBottom: spacing.lg },
  choice: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedChoice: { backgroundColor: colors.control },
}));
