import { createContext, use } from 'react';
import { textGrowth } from '../../theme';

const Growth = createContext(textGrowth.full);

/** How far the phone's text size may enlarge text here. */
export const useTextGrowth = () => use(Growth);

/** Wraps what never scrolls away. Its text grows less, so that the content keeps its room. */
export default function Pinned({ children }) {
  return <Growth value={textGrowth.pinned}>{children}</Growth>;
}
