/** For the perennials with a fixed harvest season: the days from the spring median date to its start. */
export const RIPENING_DAYS_BY_CROP_ID: ReadonlyMap<string, number> = new Map([
  ['rhubarb', 0],
  ['asparagus', 10],
  ['strawberry', 55],
  ['gooseberry', 65],
  ['raspberry', 70],
  ['blackcurrant', 75],
  ['globe-artichoke', 75],
  ['lavender', 75],
  ['redcurrant', 75],
  ['echinacea', 80],
  ['loganberry', 80],
  ['blueberry', 85],
  ['blackberry', 105],
  ['grape', 135],
]);
