import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { findMatchingOtherName } from '../../domain/crops/cropSearch';
import { createCropDraft, type CropDraft } from '../../domain/crops/customCrop';
import type { Crop } from '../../domain/records/crop';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../overlays/Sheet';
import { sizes, spacing } from '../theme/metrics';
import { Button, type ButtonProps } from '../ui/Button';
import { DeferredContent } from '../ui/DeferredContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StateCard } from '../ui/StateCard';
import { CropPickerTile } from './CropPickerTile';
import { useCropPicker } from './useCropPicker';

/** Fits the longest word in a catalogue name at the normal text size. */
const MIN_TILE_WIDTH = 96;
const INITIAL_ROW_COUNT = 6;
const BATCH_ROW_COUNT = 2;
const RENDERED_SCREEN_COUNT = 5;

interface CropPickerSheetProps {
  selectedCrop: Crop | undefined;
  cropIds: readonly string[] | undefined;
  onChoose(crop: Crop): void;
  /** Asks for the custom crop form, for a new or a stored crop. */
  onEdit(draft: CropDraft): void;
  onClose(): void;
}

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg;
  // The tile's padding does not grow with the text.
  const tileWidth = (MIN_TILE_WIDTH - spacing.xl) * Math.max(1, fontScale) + spacing.xl;
  return Math.max(1, Math.floor(gridWidth / tileWidth));
}

export function CropPickerSheet({ selectedCrop, cropIds, onChoose, onEdit, onClose }: CropPickerSheetProps) {
  const { t } = useTranslation('crops');
  const columnCount = useColumnCount();
  const { crops, customCrops, searchText, setSearchText, categories, category, setCategory } = useCropPicker(
    cropIds,
    selectedCrop?.category,
  );

  function addCrop() {
    const draft = createCropDraft({ name: searchText.trim(), scientificName: null });
    onEdit({ ...draft, category: category ?? draft.category });
  }

  const addAction: ButtonProps = {
    label: t('picker.addOwn'),
    icon: 'plus',
    variant: crops.length === 0 ? 'primary' : 'secondary',
    onPress: addCrop,
  };
  const canAddCrop = cropIds === undefined;
  // Above the keyboard of a small phone, a pinned button would leave no room for the results.
  const isAddActionInList = searchText !== '' && crops.length > 0;

  return (
    <Sheet
      title={t('picker.placeholder')}
      isFullHeight
      isScrollable={false}
      onClose={onClose}
      actions={canAddCrop && !isAddActionInList ? [addAction] : undefined}
      pinnedContent={
        <>
          <SearchField label={t('picker.search')} value={searchText} onChangeText={setSearchText} />
          {category && (
            <SegmentedControl
              kind="tabs"
              label={t('picker.categories')}
              choices={categories.map((value) => ({ value, label: t(`category.${value}`) }))}
              value={category}
              onChange={setCategory}
            />
          )}
        </>
      }
    >
      <DeferredContent>
        <FlatList
          // FlatList cannot change numColumns while mounted, and another category starts from the top.
          key={`${columnCount}-${category}`}
          data={crops}
          numColumns={columnCount}
          keyExtractor={(crop) => crop.id}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={BATCH_ROW_COUNT}
          windowSize={RENDERED_SCREEN_COUNT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.grid}
          renderItem={({ item: crop }) => (
            <CropPickerTile
              crop={crop}
              otherName={findMatchingOtherName(crop, searchText)}
              columnCount={columnCount}
              isSelected={crop.id === selectedCrop?.id}
              onChoose={onChoose}
              onEdit={customCrops.includes(crop) ? onEdit : undefined}
            />
          )}
          ListEmptyComponent={
            <View style={styles.gridItem}>
              <StateCard
                icon="magnify"
                title={t('picker.noMatchTitle')}
                message={t(canAddCrop ? 'picker.noMatchMessage' : 'picker.noMatchRestrictedMessage')}
              />
            </View>
          }
          ListFooterComponent={
            canAddCrop && isAddActionInList ? <Button {...addAction} style={styles.gridItem} /> : undefined
          }
        />
      </DeferredContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the tiles' outer padding, so that the grid lines up with the search field.
  grid: { marginHorizontal: -spacing.xs },
  gridItem: { margin: spacing.xs },
});
