import { act, screen } from '@testing-library/react-native';
import { FlatList, Platform } from 'react-native';

// Jest has no layout. This stands in for the native side of the room's inverted list: it lays out
// the rows, keeps the place as `maintainVisibleContentPosition` does, glides to the end over several
// frames, and tells JavaScript of each scroll a frame late.

const FRAME_MS = 16;
const FRAME_PX = 560;
const DRAG_FRAMES = 5;
const PADDING_PX = 24;
const HIDDEN_TOO = { includeHiddenElements: true };

const heightOf = ({ type, message, startsRun }) =>
  type === 'message' ? 20 + 23 * message.text.split('\n').length + (startsRun ? 25 : 0) : 32;

function layOut(rows) {
  let y = PADDING_PX;
  return rows.map((row) => ({
    row,
    y: (y += heightOf(row)) - heightOf(row),
    height: heightOf(row),
  }));
}

export function createNativeList() {
  let list = {};
  const clamped = (offset) => Math.max(0, Math.min(offset, list.content - FRAME_PX));

  function scrollTo(offset) {
    if (clamped(offset) !== list.offset) list.untold.push((list.offset = clamped(offset)));
  }

  jest.spyOn(FlatList.prototype, 'scrollToOffset').mockImplementation(({ offset }) => {
    list.isGliding = false;
    scrollTo(offset);
  });

  function tellScrolls({ props }, offsets) {
    const contentSize = { width: 390, height: list.content };
    const layoutMeasurement = { width: 390, height: FRAME_PX };
    for (const y of offsets) {
      const nativeEvent = { contentOffset: { x: 0, y }, contentSize, layoutMeasurement };
      props.onScroll({ nativeEvent, timeStamp: Date.now() });
    }
  }

  function mount({ props }) {
    const former = new Map(list.boxes.map((box) => [box.row.key, box]));
    const anchor = list.boxes.find(({ y, height }) => y + height > list.offset);
    const boxes = layOut(props.data);
    const content = Math.max(FRAME_PX, boxes.at(-1).y + boxes.at(-1).height);
    Object.assign(list, { rows: props.data, boxes, content });

    const shift = boxes.find(({ row }) => row.key === anchor?.row.key)?.y - anchor?.y;
    if (shift) {
      list.isGliding = list.offset <= props.maintainVisibleContentPosition.autoscrollToTopThreshold;
    }
    scrollTo(list.offset + (shift || 0));
    // The two platforms stand for the two orders in which these events can come.
    if (Platform.OS === 'android') tellScrolls({ props }, list.untold.splice(0));

    const cells = screen.getAllByTestId('timeline-cell', HIDDEN_TOO);
    boxes.forEach(({ row, y, height }, index) => {
      if (former.get(row.key)?.y === y && former.get(row.key).height === height) return;
      cells[index].props.onLayout({ nativeEvent: { layout: { x: 0, y, width: 390, height } } });
    });
    props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: FRAME_PX } } });
    props.onContentSizeChange(390, content);
  }

  const find = () => screen.queryByTestId('timeline', HIDDEN_TOO);

  return {
    /** Lets one frame pass, or `ms`. Resolves to whether the list did anything in it. */
    async tick(ms = FRAME_MS) {
      await act(() => jest.advanceTimersByTimeAsync(ms));
      const node = find();
      if (!node) return false;
      if (list.node !== node) list = { node, boxes: [], offset: 0, untold: [], drags: [] };
      const isBusy =
        list.rows !== node.props.data ||
        list.untold.length + list.drags.length > 0 ||
        list.isGliding;
      await act(async () => {
        tellScrolls(node, list.untold.splice(0));
        if (list.drags.length > 0) scrollTo(list.offset - list.drags.pop());
        if (list.isGliding) scrollTo(Math.floor(list.offset * 0.7));
        list.isGliding &&= list.offset > 0;
        if (list.rows !== node.props.data) mount(node);
      });
      return Boolean(isBusy);
    },

    /** A drag toward later messages, or toward earlier ones if `px` is negative. */
    drag(px) {
      list.node.props.onScrollBeginDrag({ nativeEvent: {} });
      list.isGliding = false;
      list.drags = Array(DRAG_FRAMES).fill(px / DRAG_FRAMES);
    },

    frame: { top: 0, bottom: FRAME_PX },

    /** Each row, with its `top` and `bottom` on the screen. */
    rows: () =>
      list.boxes.map(({ row, y, height }) => {
        const bottom = FRAME_PX + list.offset - y;
        return { row, top: bottom - height, bottom };
      }),
  };
}
