import { PhotoBubble, TextBubble } from './Bubbles';
import { ProposalBubble } from './ProposalCard';

/**
 * How each kind in `rules/messageKinds.js` that a member sends is drawn. `Body` gets `message`,
 * `mine`, `sender` and `onMenu`. One that `fillsRow` has no time or read count beside it.
 */
export const MESSAGE_VIEWS = {
  text: { Body: TextBubble },
  photo: { Body: PhotoBubble },
  proposal: { Body: ProposalBubble, fillsRow: true },
};
