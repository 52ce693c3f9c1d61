import type { GpsFix } from '../schemas/trip.ts';
import { calculateReachFromRestM, calculateStepReachesM } from './reach.ts';
import { calculateDistanceM } from './steps.ts';

/** Fixes are dropped only if that avoids more than this excess distance per fix. */
const FIX_REWARD_M = 15;
/** Bounds the predecessors tried for each fix, which keeps the search linear. */
const LOOKBACK_FIX_COUNT = 12;

/** A subsequence of the track, as a linked list from its last fix back to its first. */
interface PathNode {
  fix: GpsFix;
  /** The sum of the step reaches from the track's first fix to `fix`. */
  cumulativeReachM: number;
  scoreM: number;
  previous?: PathNode;
}

function selectBestNode(first: PathNode, second: PathNode): PathNode {
  return second.scoreM > first.scoreM ? second : first;
}

function linkNodes(previous: PathNode, { fix, cumulativeReachM }: PathNode): PathNode {
  const reachM = cumulativeReachM - previous.cumulativeReachM;
  const excessM = Math.max(0, calculateDistanceM(previous.fix, fix) - reachM);
  return { fix, cumulativeReachM, scoreM: previous.scoreM + FIX_REWARD_M - excessM, previous };
}

/** Returns, for each fix, the best subsequence that ends at it. */
function findBestPaths(sortedFixes: readonly GpsFix[], firstFix: GpsFix): PathNode[] {
  const stepReachesM = calculateStepReachesM(sortedFixes);
  const nodes: PathNode[] = [];
  let bestNode: PathNode | undefined;
  let cumulativeReachM = 0;
  for (const [index, fix] of sortedFixes.entries()) {
    const startNode = { fix, cumulativeReachM, scoreM: -calculateReachFromRestM(firstFix, fix) };
    // bestNode bridges a burst of outliers that is longer than LOOKBACK_FIX_COUNT.
    const predecessors = bestNode ? [bestNode, ...nodes.slice(-LOOKBACK_FIX_COUNT)] : [];
    const node = predecessors
      .map((previous) => linkNodes(previous, startNode))
      .reduce(selectBestNode, startNode);
    nodes.push(node);
    bestNode = selectBestNode(bestNode ?? node, node);
    cumulativeReachM += stepReachesM[index] ?? 0;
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
 * single fix has to be trusted as a reference. Each kept fix adds FIX_REWARD_M, and each step subtracts its
 * distance in excess of the vehicle's reach. Omitting the start or the end of the track subtracts the distance
 * that could have been driven in that time; otherwise one jump would truncate the trip.
 */
export function dropOutliers(sortedFixes: readonly GpsFix[]): GpsFix[] {
  const firstFix = sortedFixes[0];
  const lastFix = sortedFixes.at(-1);
  if (!firstFix || !lastFix) return [];

  const endNode = findBestPaths(sortedFixes, firstFix)
    .map((node) => ({ ...node, scoreM: node.scoreM - calculateReachFromRestM(node.fix, lastFix) }))
    .reduce(selectBestNode);
  return listPathFixes(endNode);
}
