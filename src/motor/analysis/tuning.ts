/**
 * Every number that the analysis of runs depends on, with its reason. `Pct` is a distance in points of travel, a share
 * of 0.2 is 20 % more, and `times` is a factor. After changing one, run the survey: see docs/diagnostics.md.
 */

export const REPORTS = {
  /** Bounds the memory and the work of a run that never ends. It is over two minutes at 20 Hz. */
  keptPerRun: 3_000,
  /** These first reports are never thinned, because the start is short and its peak matters. */
  keptOfStart: 200,
  /** Reports that arrive this close together were waiting in a queue while the app was busy. */
  queuedWithinMs: 30,
  /** A tight spot could hide in a longer gap between readings. */
  longestGapPct: 10,
  /** A rise needs a side on either hand, and some more travel to show how far the current swings. */
  fewestPositions: 7,
  /** With readings this far apart, a tight spot may get only one of them. */
  sparsePct: 4,
  /** A lone reading this far above both neighbours is electrical noise. */
  spikeTimes: 1.5,
  /** Under this the motor is not being driven. Its electronics alone draw a little. */
  idleMa: 50,
};

export const PHASES = {
  /** The spike at switching on is over by then, and every firmware overlooks it. */
  surgeS: 0.5,
  /** A soft start has its peak this soon after the motor first moves, by both measures. */
  startPeakS: 2.5,
  startPeakPct: 8,
  /** The longest start on the recorded drives, when they are stretched to 20 s. */
  longestStartS: 6,
  /** A start at this many times the running current leaves it swinging for as many times its own length. */
  hardStartTimes: 3,
  /** Pressing home, or against an obstacle, takes no more travel than this. */
  longestPressPct: 8,
  /** A start or a press lasts while its current is this far above the travel beside it. */
  raisedTimes: 1.15,
  /** A drive brakes for its end within this last share of a run. */
  brakingShare: 0.4,
  /** Braking about halves the current or the speed. A tight spot raises the one and slows the other less. */
  brakingTimes: 0.55,
  /** Braking is measured against the current that this share of the travel stays under, which no tight spot raises. */
  lightShare: 0.15,
};

export const RISE = {
  /** The healthy recorded drives swell by less than this share. */
  tight: 0.24,
  /** A smaller swell is no finding, but one that comes and goes shows that there is wind. */
  swell: 0.1,
  /** A rise must be this many times as high as the current swings elsewhere in the same run. */
  timesSwing: 1.7,
  /** And this many times more if it is one point wide, since noise has more chances to raise a narrow window. */
  timesSwingIfNarrow: 1.2,
  /** And it must stand out this many times as surely as the run's deepest dip. */
  timesDip: 1.4,
  /** The swing is what this share of the travel stays within. */
  swingShare: 0.9,
  /** Rises are left out of the swing up to this share of the travel, or two tight spots would hide each other. */
  leftOutOfSwing: 0.36,
  /** A slope of the load counts as far as this share of the travel has it. */
  slopeAgreed: 0.65,
  /** How much travel on either side gives the load that a rise is measured against. */
  sidePct: 8,
  /** A side errs by the shape of the load as well as by noise. Without this, two tight spots pass for one wide one. */
  sideDoubt: 2,
  /** A rise fades out over about this share of its width, which its sides keep clear of. */
  skirtShare: 0.2,
  /** Anything wider leaves too little travel beside it to tell it from the mechanism's own shape. */
  widestPct: 45,
  /** On a short travel, a side is no more than this share of it. */
  sideShare: 1 / 7,
  /** A tight stretch that reaches an end has one side only, so it needs a higher step, and more length than a seal. */
  atEnd: 0.3,
  atEndPct: 14,
  /** Its step must be this many times steeper than the load next to it, or it is only the mechanism's shape. */
  atEndTimesSteeper: 3,
  /** More than this in one run is ripple or wind. */
  mostPerRun: 4,
  /** Where a rise of this share would be lost in the swing, the run has tested nothing. */
  mustShow: 0.5,
  /** A rise has gone when less than this share of its height is left. */
  goneBelow: 0.45,
};

export const HEAVIER = {
  /** Temperature, battery and gusts move the mean current of a whole stroke by less than this share. */
  stroke: 0.2,
  /** The mean of fewer readings depends on just when they were taken. */
  fewestReadings: 5,
  /** The middle one of this many earlier runs is the measure, so that one odd run is not. */
  runsCompared: 3,
};

export const STANDSTILL = {
  /** Shorter pauses are lost in the timing of reports. */
  shortestS: 3,
  /** How many times longer than usual one position may last on the way. */
  timesUsual: 2.5,
  /** The same near an end, where a motor may start late or creep. */
  timesUsualNearEnd: 6,
  nearEndPct: 20,
  /** A motor may take 2.5 s to start, and a slow report as long again to say so. */
  longestStartS: 6,
  /** A blocked motor draws at least this many times its running current. */
  blockedTimes: 1.5,
};

export const TRAVEL = {
  /** Backlash and the delay of a report shift a place by up to this much. */
  samePlacePct: 4,
  /** Two rises are one tight spot only if their widths and heights agree within this factor. Two gusts seldom do. */
  alikeTimes: 1.8,
  /** A shorter run could lie wholly inside a tight spot. As a share of the opening limit. */
  shortestTested: 0.2,
  /** A run must cover this share of the opening limit to show the pace of the whole travel. */
  shortestTimed: 0.5,
  /** A motor may coast for 1.5 s after a Stop or a reversal, and a slow report takes as long again to show it. */
  longestCoastS: 3,
};

export const SETTING = {
  /** A cold day can add this share to the current, or to a run's time, and so trip a limit that is nearer. */
  nearLimit: 0.12,
  /** A sagging battery slows a healthy run by less than this share. */
  travelTime: 0.2,
  /** A creep lengthens a run without slowing its cruise, so the whole time is allowed more. */
  travelTimeWithCreep: 0.33,
  /** Reports cannot time a run more finely. */
  timedWithinS: 1.2,
  /** Room for a cold day and a low battery, over the slowest travel and over the running load. */
  durationTimes: 1.5,
  thresholdTimes: 1.35,
  /** Room over the peak of a start, where the motor may count it. */
  overStartTimes: 1.1,
  /** A stalled motor draws about three times its usual current, so a threshold above twice may never trip on a jam. */
  highestThresholdTimes: 2,
};

export const VISIT = {
  /** Wind that has not shown for this many runs has dropped. */
  windRuns: 6,
  /** Bounds on memory, and on the length of the page. */
  runsKept: 20,
  endedFindingsKept: 3,
  motorsKept: 12,
};
