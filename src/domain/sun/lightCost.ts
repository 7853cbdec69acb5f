import type { Coordinates } from '../records/garden';
import { computeShadowMask, getShadedShare, type BedScene } from './bedScene';
import { castShadow } from './shadow';
import { computeStepWeight, sampleSun } from './sunSamples';

interface LightCosts {
  /** For each of `scene.panels`, the effective hours a day that removing it alone would regain. */
  regainedHours: number[];
  /** The effective hours a day lost where shadows overlap, which no single removal regains. */
  overlapHours: number;
}

/** One pass serves every obstacle: a point is regained only when exactly one obstacle shades it. */
export function computeLightCosts(coordinates: Coordinates, scene: BedScene, monthIndex: number): LightCosts {
  const stepWeight = computeStepWeight(coordinates.lat);
  const costs: LightCosts = { regainedHours: scene.panels.map(() => 0), overlapHours: 0 };

  for (const sun of sampleSun(coordinates, monthIndex)) {
    const masks = scene.panels.map((panel) => computeShadowMask(scene, castShadow(panel, sun)));
    let combinedMask = 0;
    let overlapMask = 0;
    for (const mask of masks) {
      overlapMask |= combinedMask & mask;
      combinedMask |= mask;
    }
    const stepHours = stepWeight * sun.up;
    masks.forEach((mask, index) => {
      costs.regainedHours[index] += stepHours * getShadedShare(mask & ~overlapMask);
    });
    costs.overlapHours += stepHours * getShadedShare(overlapMask);
  }
  return costs;
}
