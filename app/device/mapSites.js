// The venue on each service's own site. A venue is `{ name, lat, lng }`.

export const naverSite = ({ name, lat, lng }) =>
  `https://map.naver.com/?lng=${lng}&lat=${lat}&title=${encodeURIComponent(name)}`;

// Commas and slashes separate the parts of this path, even when they are escaped.
export const kakaoSite = ({ name, lat, lng }) =>
  `https://map.kakao.com/link/map/${encodeURIComponent(name.replace(/[,/]/g, ' '))},${lat},${lng}`;
