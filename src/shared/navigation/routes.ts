import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '../../domain/dates/isoDate';

export interface PlantingEditorParams {
  /** Edits this planting. The other parameters prefill a new one. */
  plantingId?: string;
  /** Copies this planting into the next open season. */
  repeatPlantingId?: string;
  bedId?: string;
  cropId?: string;
  /** Offers a choice among these crops. */
  cropIds?: string[];
  /** Opens the form for a custom crop with these names. */
  customCrop?: { name: string; scientificName: string | null };
}

/** Every tab's stack can show every page, so a page opens inside the tab that the gardener is in. */
export type PageParams = {
  Onboarding: undefined;

  Garden: undefined;
  BedDetail: { bedId: string };
  BedCrops: { bedId: string };
  CropDetail: { bedId: string; cropId: string };
  SowNow: undefined;
  SunRibbon: { bedId: string };
  ZoneCard: undefined;
  Frost: undefined;
  Planting: { plantingId: string };

  Calendar: { date: IsoDate } | undefined;

  Identify: undefined;
  IdentificationResult: { identificationId: string };

  Journal: undefined;

  Tools: undefined;
  RotationGuard: undefined;
  SuccessionLadder: { bedId?: string; cropId?: string } | undefined;
  LearnedDtm: undefined;
  Leaderboard: undefined;
  FitCheck: { cropId?: string } | undefined;
  SeedLots: undefined;

  Settings: undefined;
  Records: { initialAction: 'exportCsv' | 'deleteAll' } | undefined;
  Privacy: undefined;
  Credits: undefined;

  BedEditor: { bedId: string } | undefined;
  PlantingEditor: PlantingEditorParams | undefined;
  JournalEntryEditor: { entryId?: string; bedId?: string; cropId?: string } | undefined;
  Location: undefined;
  Paywall: undefined;
};

export type PageName = keyof PageParams;

export type TabName = 'GardenTab' | 'CalendarTab' | 'IdentifyTab' | 'JournalTab' | 'ToolsTab';
export type TabParams = Record<TabName, NavigatorScreenParams<PageParams> | undefined>;

export type PageProps<Name extends PageName> = NativeStackScreenProps<PageParams & TabParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from it.
  namespace ReactNavigation {
    interface RootParamList extends PageParams, TabParams {}
  }
}
