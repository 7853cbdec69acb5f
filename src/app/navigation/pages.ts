import type { ComponentType } from 'react';
import { BedEditorPage } from '../../features/bed-editor/pages/BedEditorPage';
import { BedCropsPage } from '../../features/beds/pages/BedCropsPage';
import { BedDetailPage } from '../../features/beds/pages/BedDetailPage';
import { CropDetailPage } from '../../features/beds/pages/CropDetailPage';
import { SowNowPage } from '../../features/beds/pages/SowNowPage';
import { CalendarPage } from '../../features/calendar/pages/CalendarPage';
import { FrostPage } from '../../features/climate/pages/FrostPage';
import { ZoneCardPage } from '../../features/climate/pages/ZoneCardPage';
import { GardenPage } from '../../features/garden/pages/GardenPage';
import { IdentificationResultPage } from '../../features/identify/pages/IdentificationResultPage';
import { IdentifyPage } from '../../features/identify/pages/IdentifyPage';
import { JournalPage } from '../../features/journal/pages/JournalPage';
import { JournalEntryEditorPage } from '../../features/journal/pages/JournalEntryEditorPage';
import { OnboardingPage } from '../../features/onboarding/pages/OnboardingPage';
import { PaywallPage } from '../../features/paywall/pages/PaywallPage';
import { PlantingPage } from '../../features/plantings/pages/PlantingPage';
import { PlantingEditorPage } from '../../features/plantings/pages/PlantingEditorPage';
import { RecordsPage } from '../../features/records/pages/RecordsPage';
import { CreditsPage } from '../../features/settings/pages/CreditsPage';
import { LocationPage } from '../../features/settings/pages/LocationPage';
import { PrivacyPage } from '../../features/settings/pages/PrivacyPage';
import { SettingsPage } from '../../features/settings/pages/SettingsPage';
import { SunRibbonPage } from '../../features/sun-ribbon/pages/SunRibbonPage';
import { FitCheckPage } from '../../features/tools/pages/FitCheckPage';
import { LeaderboardPage } from '../../features/tools/pages/LeaderboardPage';
import { LearnedDtmPage } from '../../features/tools/pages/LearnedDtmPage';
import { RotationGuardPage } from '../../features/tools/pages/RotationGuardPage';
import { SeedLotsPage } from '../../features/tools/pages/SeedLotsPage';
import { SuccessionLadderPage } from '../../features/tools/pages/SuccessionLadderPage';
import { ToolsPage } from '../../features/tools/pages/ToolsPage';
import type { PageName, PageProps } from '../../shared/navigation/routes';

/** Metro inlines each import at its use, so a page's module loads when the page first opens. */
export const PAGE_LOADERS: { [Name in PageName]: () => ComponentType<PageProps<Name>> } = {
  BedCrops: () => BedCropsPage,
  BedDetail: () => BedDetailPage,
  BedEditor: () => BedEditorPage,
  Calendar: () => CalendarPage,
  Credits: () => CreditsPage,
  CropDetail: () => CropDetailPage,
  FitCheck: () => FitCheckPage,
  Frost: () => FrostPage,
  Garden: () => GardenPage,
  IdentificationResult: () => IdentificationResultPage,
  Identify: () => IdentifyPage,
  Journal: () => JournalPage,
  JournalEntryEditor: () => JournalEntryEditorPage,
  Leaderboard: () => LeaderboardPage,
  LearnedDtm: () => LearnedDtmPage,
  Location: () => LocationPage,
  Onboarding: () => OnboardingPage,
  Paywall: () => PaywallPage,
  Planting: () => PlantingPage,
  PlantingEditor: () => PlantingEditorPage,
  Privacy: () => PrivacyPage,
  Records: () => RecordsPage,
  RotationGuard: () => RotationGuardPage,
  SeedLots: () => SeedLotsPage,
  Settings: () => SettingsPage,
  SowNow: () => SowNowPage,
  SuccessionLadder: () => SuccessionLadderPage,
  SunRibbon: () => SunRibbonPage,
  Tools: () => ToolsPage,
  ZoneCard: () => ZoneCardPage,
};

/** These pages slide up in the modal frame and hide the tab bar. */
export const MODAL_PAGE_NAMES: ReadonlySet<string> = new Set<PageName>([
  'BedEditor',
  'JournalEntryEditor',
  'Location',
  'Paywall',
  'PlantingEditor',
]);
