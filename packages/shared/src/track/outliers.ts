import type { GpsFix } from '../schemas/trip.ts';
import { assessSteps, calculateReachFromRestM } from './reach.ts';
import { calculateDistanceM } from './steps.ts';

/** Fixes are dropped only if that avoids more than this excess distance per fix. */
const FIX_REWARD_M = 20;
/** Bounds the predecessors tried for each fix, which keeps the search linear. */
const LOOKBACK_FIX_COUNT = 12;

/** A subsequence of the track, as a linked list from its last fix back to its first. */
interface PathNode {
  fix: GpsFix;
  /** The sum of the plausible step lengths from the track's first fix to `fix`. */
  plausibleDistanceM: number;
  scoreM: number;
  previous?: PathNode;
}

function selectBestNode(first: PathNode, second: PathNode): PathNode {
  return second.scoreM > first.scoreM ? second : first;
}

function linkNodes(previous: PathNode, { fix, plausibleDistanceM }: PathNode): PathNode {
  const plausibleLinkM = plausibleDistanceM - previous.plausibleDistanceM;
  const excessM = Math.max(0, calculateDistanceM(previous.fix, fix) - plausibleLinkM);
  return { fix, plausibleDistanceM, scoreM: previous.scoreM + FIX_REWARD_M - excessM, previous };
}

/** Returns the cost of omitting the fixes `first` to `last` at an end of the track, or 0 for an empty range. */
function calculateTrimPenaltyM(first: GpsFix | undefined, last: GpsFix | undefined): number {
  return first && last ? calculateReachFromRestM(first, last) : 0;
}

/** Returns, for each fix, the best subsequence that ends at it. */
function findBestPaths(sortedFixes: readonly GpsFix[]): PathNode[] {
  const steps = assessSteps(sortedFixes);
  const nodes: PathNode[] = [];
  let bestNode: PathNode | undefined;
  let nodeBeforeLastJump: PathNode | undefined;
  let plausibleDistanceM = 0;
  for (const [index, fix] of sortedFixes.entries()) {
    const incomingStep = steps[index - 1];
    plausibleDistanceM += incomingStep?.plausibleDistanceM ?? 0;
    const trimPenaltyM = calculateTrimPenaltyM(sortedFixes[0], sortedFixes[index - 1]);
    const startNode = { fix, plausibleDistanceM, scoreM: -trimPenaltyM };
    const predecessors = nodes.slice(-LOOKBACK_FIX_COUNT);
    if (incomingStep?.isJump) {
      // This jump may end a burst of outliers that is longer than LOOKBACK_FIX_COUNT.
      predecessors.push(...[bestNode, nodeBeforeLastJump].filter((node) => node !== undefined));
      nodeBeforeLastJump = nodes.at(-1);
    }

    const node = predecessors
      .map((previous) => linkNodes(previous, startNode))
      .reduce(selectBestNode, startNode);
    nodes.push(node);
    bestNode = selectBestNode(bestNode ?? node, node);
  }
  return nodes;
}

function listPathFixes(endNode: PathNode): GpsFix[] {
  const fixes: GpsFix[] = [];
  for (let node: PathNode | undefined = endNode; node; node = node.previous) fixes.push(node.fix);
  return fixes.reverse();
}

/**
 * Returns the subsequence of `sortedFixes` with the highest score, found by dynamic programming, so that no
 * single fix has to be trusted as a reference. Each kept fix adds FIX_REWARD_M, and each link subtracts its
 * length in excess of the plausible distance. Omitting the start or the end of the track subtracts the distance
 * that could have been driven in that time; otherwise one jump would truncate the trip.
 */
export function dropOutliers(sortedFixes: readonly GpsFix[]): GpsFix[] {
  if (sortedFixes.length === 0) return [];

  const endNodes = findBestPaths(sortedFixes).map((node, index) => ({
    ...node,
    scoreM: node.scoreM - calculateTrimPenaltyM(sortedFixes[index + 1], sortedFixes.at(-1)),
  }));
  return listPathFixes(endNodes.reduce(selectBestNode));
}
