import { findEchoDistanceKm, hasEchoAt } from './frameOracle';
import { selectDryScenario, selectFailoverScenario } from './recording';
import { isDuring, listPublishedFrames, NETWORK_CUT, OUTAGE, runReplay } from './runReplay';
import { MINUTE_MS } from '../support/app';

const STALE_AGE_MIN = 20;
const MAX_REFRESH_DELAY_MIN = 6;
const DRY_PATTERN = /no rain|Nothing approaching|Only faint echoes/i;
const FORECAST_PATTERN = /likely|possible|may arrive|easing|Next 30 min|Chance of rain/i;

const FAILOVER_SCENARIO = selectFailoverScenario();
const DRY_SCENARIO = selectDryScenario();

const stepsByScenario = new Map();

/** Each scenario runs once, and its tests share the result. */
async function getSteps(scenario) {
  if (!stepsByScenario.has(scenario)) stepsByScenario.set(scenario, await runReplay(scenario));
  return stepsByScenario.get(scenario);
}

/** Expects `isValid` at every step where `isApplicable`, and at least one such step. */
async function expectInvariant(scenario, isApplicable, isValid) {
  const steps = (await getSteps(scenario)).filter(isApplicable);

  expect(steps).not.toHaveLength(0);
  expect(steps.filter((step) => !isValid(step))).toEqual([]);
}

const isAnyStep = () => true;
const isStale = ({ ageMin }) => ageMin >= STALE_AGE_MIN;
const hasText =
  (pattern) =>
  ({ texts }) =>
    pattern.test(texts);
const isAffectedBy = ({ startMin, endMin }, { minute }) =>
  isDuring({ startMin, endMin: endMin + MAX_REFRESH_DELAY_MIN }, minute);

describe.each([
  ['wet weather', FAILOVER_SCENARIO],
  ['dry weather', DRY_SCENARIO],
])('in %s', (_weather, scenario) => {
  test('the stated age is the age of the frame', () =>
    expectInvariant(scenario, isAnyStep, ({ frame, ageMin }) => frame.statedAgeMin === ageMin));

  test('the centre label agrees with the pixels of the named frame', () =>
    expectInvariant(scenario, isAnyStep, (step) => {
      const distanceKm = findEchoDistanceKm(step.frame, scenario.vantage, step.headingDeg);
      const dryLabel = isStale(step) ? 'Radar out of date' : 'No rain in view';
      return step.centreLabel === (distanceKm === null ? dryLabel : `Rain ${distanceKm.toFixed(1)} km`);
    }));

  test('no text rules out rain from a stale frame', () =>
    expectInvariant(scenario, isStale, ({ texts }) => !DRY_PATTERN.test(texts)));

  test('a stale frame has no forecast', () =>
    expectInvariant(scenario, isStale, ({ texts }) => !FORECAST_PATTERN.test(texts)));

  test('a stale frame carries its time', () =>
    expectInvariant(scenario, isStale, ({ texts, frame }) => texts.includes(`as of ${frame.clockTime}`)));

  test('every clock time on screen is that of the named frame', () =>
    expectInvariant(scenario, isAnyStep, ({ texts, frame }) =>
      texts.match(/\d\d:\d\d/g).every((clockTime) => clockTime === frame.clockTime),
    ));

  test('the network cut shows the offline banner from the next refresh', () =>
    expectInvariant(
      scenario,
      ({ minute }) =>
        isDuring({ ...NETWORK_CUT, startMin: NETWORK_CUT.startMin + MAX_REFRESH_DELAY_MIN }, minute),
      hasText(/^Offline – showing/m),
    ));

  test('the offline banner shows only for the network cut', () =>
    expectInvariant(scenario, hasText(/Offline/), (step) => isAffectedBy(NETWORK_CUT, step)));

  test('the radar is "not reporting" only from the outage until its next frame', () =>
    expectInvariant(scenario, hasText(/not reporting/), (step) =>
      isAffectedBy({ ...OUTAGE, endMin: OUTAGE.endMin + 7 }, step),
    ));

  test('with a connection, a published frame is on screen within 6 minutes', () =>
    expectInvariant(
      scenario,
      (step) => !isAffectedBy(NETWORK_CUT, step),
      ({ frame, timeMs }) =>
        frame.timestamp >=
        listPublishedFrames(scenario, frame.productId, timeMs - MAX_REFRESH_DELAY_MIN * MINUTE_MS).at(-1)
          .timestamp,
    ));
});

describe('in wet weather', () => {
  const { radar, vantage } = FAILOVER_SCENARIO;
  const NEAREST_RAIN_PATTERN = /^Nearest rain ([\d.]+) km/m;

  test('a fallback radar is named in the notice and the top bar alike', () =>
    expectInvariant(
      FAILOVER_SCENARIO,
      ({ frame }) => frame.radar !== radar,
      ({ frame, texts }) => texts.includes(`${radar.name} is not reporting. Showing ${frame.radar.name}.`),
    ));

  test('the card reports an echo overhead exactly when the frame has one', () =>
    expectInvariant(
      FAILOVER_SCENARIO,
      isAnyStep,
      ({ frame, texts }) => /rain here|echo overhead/.test(texts) === hasEchoAt(frame, vantage),
    ));

  test('only a faint echo is nearer on the centre label than the nearest rain', () =>
    expectInvariant(
      FAILOVER_SCENARIO,
      ({ texts, centreLabel }) =>
        NEAREST_RAIN_PATTERN.test(texts) && /^Rain/.test(centreLabel) && !/faint/i.test(texts),
      ({ texts, centreLabel }) =>
        Number(texts.match(NEAREST_RAIN_PATTERN)[1]) <= Number(centreLabel.match(/[\d.]+/)[0]),
    ));
});

describe('in dry weather', () => {
  test('"Nothing approaching" comes only from a fresh frame', () =>
    expectInvariant(DRY_SCENARIO, hasText(/Nothing approaching/), (step) => !isStale(step)));
});
