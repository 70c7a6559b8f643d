const ICONS = {
  station: 'subway-variant',
  park: 'tree-outline',
  library: 'bookshelf',
  cafe: 'coffee-outline',
  restaurant: 'silverware-fork-knife',
  bar: 'glass-mug-variant',
  study: 'book-open-page-variant-outline',
  sport: 'run',
};

export const iconOfPlace = ({ kind }) => ICONS[kind] ?? 'map-marker-outline';
