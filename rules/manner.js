export const MANNER = { min: 0, start: 50, max: 100 };
export const MANNER_POINTS = { came: 1, absent: 3, upheldReport: 5 };

export const clampScore = (score) => Math.min(MANNER.max, Math.max(MANNER.min, score));

/** Someone with no history yet, whose starting score says nothing about them. */
export const isNewcomer = ({ mannerScore, meetupCount }) =>
  meetupCount === 0 && mannerScore === MANNER.start;
