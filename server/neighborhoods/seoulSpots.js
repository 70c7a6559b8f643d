/** Where a store's reviewer or a demo user can stand in place of GPS. Little is near the last. */
export const SEOUL_SPOTS = [
  { name: '망원시장', lat: 37.556, lng: 126.9063 },
  { name: '합정역', lat: 37.5496, lng: 126.9139 },
  { name: '경의선숲길 연남동 입구', lat: 37.5591, lng: 126.9252 },
  { name: '여의도역', lat: 37.5216, lng: 126.9243 },
];
