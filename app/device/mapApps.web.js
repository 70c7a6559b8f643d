import { kakaoSite, naverSite } from './mapSites';

const openStreetMap = ({ lat, lng }) =>
  `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;

/** A page cannot tell whether an app opened, so it links to the sites. */
export const mapLinks = (venue) => ({
  naver: [naverSite(venue)],
  kakao: [kakaoSite(venue)],
  osm: [openStreetMap(venue)],
});
