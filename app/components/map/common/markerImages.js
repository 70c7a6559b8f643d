// The marks of MapMarker.jsx as pictures, for the phones' maps.
const PINS = {
  restaurant: require('../../../assets/map/restaurant.png'),
  cafe: require('../../../assets/map/cafe.png'),
  drinks: require('../../../assets/map/drinks.png'),
  exercise: require('../../../assets/map/exercise.png'),
  walk: require('../../../assets/map/walk.png'),
  study: require('../../../assets/map/study.png'),
  hobby: require('../../../assets/map/hobby.png'),
  running: require('../../../assets/map/running.png'),
  place: require('../../../assets/map/place.png'),
};

// Each count shows the largest of these that it reaches.
const COUNTS = [
  [50, require('../../../assets/map/count-50.png')],
  [20, require('../../../assets/map/count-20.png')],
  [10, require('../../../assets/map/count-10.png')],
  [9, require('../../../assets/map/count-9.png')],
  [8, require('../../../assets/map/count-8.png')],
  [7, require('../../../assets/map/count-7.png')],
  [6, require('../../../assets/map/count-6.png')],
  [5, require('../../../assets/map/count-5.png')],
  [4, require('../../../assets/map/count-4.png')],
  [3, require('../../../assets/map/count-3.png')],
  [2, require('../../../assets/map/count-2.png')],
];

export const userDotImage = require('../../../assets/map/you.png');

export const markerImageOf = ({ ids, category = 'place' }) =>
  COUNTS.find(([least]) => ids.length >= least)?.[1] ?? PINS[category];
