import type { Case } from './cases';
import { type Category, LEADS_MIN } from './forecastRecords';

/** The lead of every score whose name gives none. */
const MAIN_LEAD_MIN = 30;
const MAIN_LEAD_INDEX = LEADS_MIN.indexOf(MAIN_LEAD_MIN);

export interface Score {
  name: string;
  bound: 'at least' | 'at most';
  target: number;
  /** The result is not finite if `cases` holds too few to define the score. */
  compute: (cases: Case[]) => number;
}

function computeMean<Item>(items: Item[], getValue: (item: Item) => number | boolean): number {
  return items.reduce((sum, item) => sum + Number(getValue(item)), 0) / items.length;
}

function selectCases(cases: Case[], event: 'onset' | 'cessation', leadMin: number): Case[] {
  return cases.filter(
    ({ isPointWet, horizonMin }) => isPointWet === (event === 'cessation') && horizonMin >= leadMin,
  );
}

/** 0 is climatology, and 1 is perfect. */
function computeBrierSkill(allCases: Case[], event: 'onset' | 'cessation', leadMin: number): number {
  const cases = selectCases(allCases, event, leadMin);
  const leadIndex = LEADS_MIN.indexOf(leadMin);
  const baseRate = computeMean(cases, ({ eventMin }) => eventMin <= leadMin);
  const brierScore = computeMean(
    cases,
    ({ forecast, eventMin }) => (forecast.probabilities[leadIndex] - Number(eventMin <= leadMin)) ** 2,
  );
  return 1 - brierScore / (baseRate * (1 - baseRate));
}

function hasEvent({ eventMin }: Case): boolean {
  return eventMin <= MAIN_LEAD_MIN;
}

function getCategory({ forecast }: Case): Category {
  return forecast.categories[MAIN_LEAD_INDEX];
}

function computeOnsetFraction(cases: Case[], category: Category): number {
  const onsets = selectCases(cases, 'onset', MAIN_LEAD_MIN).filter(hasEvent);
  return computeMean(onsets, (onset) => getCategory(onset) === category);
}

function computeLikelyPrecision(cases: Case[]): number {
  const dryCases = selectCases(cases, 'onset', MAIN_LEAD_MIN);
  return computeMean(
    dryCases.filter((dryCase) => getCategory(dryCase) === 'likely'),
    hasEvent,
  );
}

/** Returns the window of each "likely" forecast that had an onset. */
function getWindows(cases: Case[]): { lengthMin: number; hasOnset: boolean }[] {
  return selectCases(cases, 'onset', MAIN_LEAD_MIN)
    .filter(hasEvent)
    .flatMap(({ forecast, eventMin }) => {
      const times = forecast.timesMin[MAIN_LEAD_INDEX];
      if (!times) return [];
      const [earliestMin, , latestMin] = times;
      return {
        lengthMin: latestMin - earliestMin,
        hasOnset: earliestMin <= eventMin && eventMin <= latestMin,
      };
    });
}

function defineSkillScore(event: 'onset' | 'cessation', leadMin: number, target: number): Score {
  const compute = (cases: Case[]): number => computeBrierSkill(cases, event, leadMin);
  return { name: `Brier skill of ${event}, ${leadMin} min`, bound: 'at least', target, compute };
}

export const SCORES: Score[] = [
  defineSkillScore('onset', 15, 0.47),
  defineSkillScore('onset', 30, 0.5),
  defineSkillScore('onset', 60, 0.48),
  defineSkillScore('cessation', 30, 0.37),
  {
    name: 'Onsets that were "likely"',
    bound: 'at least',
    target: 0.62,
    compute: (cases) => computeOnsetFraction(cases, 'likely'),
  },
  { name: '"Likely" that came true', bound: 'at least', target: 0.73, compute: computeLikelyPrecision },
  {
    name: 'Of those, onsets in the window',
    bound: 'at least',
    target: 0.88,
    compute: (cases) => computeMean(getWindows(cases), (window) => window.hasOnset),
  },
  {
    name: 'Mean window, min',
    bound: 'at most',
    target: 15,
    compute: (cases) => computeMean(getWindows(cases), (window) => window.lengthMin),
  },
  {
    name: 'Onsets after "Nothing approaching"',
    bound: 'at most',
    target: 0.01,
    compute: (cases) => computeOnsetFraction(cases, 'unlikely'),
  },
];

/** False for a `value` of NaN. */
export function isTargetMet({ bound, target }: Score, value: number): boolean {
  return bound === 'at least' ? value >= target : value <= target;
}
