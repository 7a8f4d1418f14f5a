import { fontOf } from './fonts.mjs';

const DEFAULT_FONT_SIZE = 14;
/** Widths that differ by less than this are the same width, rounded differently. */
const ROUNDING = 0.01;

const scaleOf = ({ allowFontScaling, maxFontSizeMultiplier }, fontScale) =>
  allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);

/** Each character of a text node, sized in the style that it inherits. */
function charactersOf({ props, children }, fontScale, inherited = {}) {
  const style = { ...inherited, ...props };
  if (props.text === undefined) return children.flatMap((child) => charactersOf(child, fontScale, style));
  const font = fontOf(style.fontFamily ?? undefined);
  const scale = scaleOf(style, fontScale);
  const size = (style.fontSize ?? DEFAULT_FONT_SIZE) * scale;
  const height = style.lineHeight ? style.lineHeight * scale : font.lineHeight * size;
  return [...props.text].map((character) => ({ character, height, width: font.widthOf(character) * size }));
}

/** The width of each line. Lines break after a space or a hyphen, and within a word only if it has a line to itself. */
function wrap(characters, roomWidth) {
  const lines = [];
  let [width, inkedWidth, wordWidth, widthBeforeWord] = [0, 0, 0, 0];
  for (const { character, width: advance } of characters) {
    if (character === '\n') {
      lines.push(inkedWidth);
      width = inkedWidth = wordWidth = widthBeforeWord = 0;
      continue;
    }
    if (character !== ' ' && width > 0 && width + advance > roomWidth + ROUNDING) {
      lines.push(widthBeforeWord || inkedWidth);
      width = wordWidth = widthBeforeWord ? wordWidth : 0;
      widthBeforeWord = 0;
    }
    width += advance;
    wordWidth += advance;
    if (character !== ' ') inkedWidth = width;
    if (character === ' ' || character === '-') [wordWidth, widthBeforeWord] = [0, inkedWidth];
  }
  return [...lines, width];
}

/** Gives a function from the width on offer to the size that the text needs, and whether its line limit cuts it. */
export function textMeasurer(node, fontScale) {
  const characters = charactersOf(node, fontScale);
  const lineHeight = Math.max(0, ...characters.map(({ height }) => height));
  return (roomWidth) => {
    const lines = wrap(characters, roomWidth);
    const shown = Math.min(lines.length, node.props.numberOfLines || Infinity);
    const isShortened = shown < lines.length;
    return { width: isShortened ? roomWidth : Math.max(...lines), height: shown * lineHeight, isShortened };
  };
}
