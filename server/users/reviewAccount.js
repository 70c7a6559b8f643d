/**
 * With `REVIEW_CODE` set, a store's reviewer signs in with this number and that code. No carrier
 * gives out 010-0000, so it opens nobody's account. A constraint keeps it from being a moderator.
 */
export const REVIEW_PHONE = '+821000007384';

export const isReviewer = ({ reviewCode }, phone) => Boolean(reviewCode) && phone === REVIEW_PHONE;
