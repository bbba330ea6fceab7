import {PNG} from 'pngjs';

export interface ReceiptContent {
  store: string;
  date: string;
  items: [name: string, centavos: number][];
}

type Color = [red: number, green: number, blue: number];

const TABLE_COLOR: Color = [122, 92, 66];
const PAPER_COLOR: Color = [250, 248, 240];
const INK_COLOR: Color = [52, 50, 72];
const COLUMN_COUNT = 22;
const DOT_PIXELS = 3;
const CHARACTER_WIDTH = 4 * DOT_PIXELS;
const LINE_HEIGHT = 9 * DOT_PIXELS;
const MARGIN = 20;

/** A 3 × 5 font: each octal digit is one row of dots. */
// prettier-ignore
const GLYPHS: Record<string, string> = {
  A: '25755', B: '65656', C: '34443', D: '65556', E: '74647', F: '74644', G: '34553',
  H: '55755', I: '72227', J: '11152', K: '55655', L: '44447', M: '57755', N: '65555',
  O: '25552', P: '65644', Q: '25573', R: '65655', S: '34216', T: '72222', U: '55557',
  V: '55552', W: '55775', X: '55255', Y: '55222', Z: '71247', 0: '75557', 1: '26227',
  2: '71747', 3: '71717', 4: '55711', 5: '74717', 6: '74757', 7: '71111', 8: '75757',
  9: '75717', '.': '00002', '-': '00700',
};

function centerText(text: string): string {
  return text.padStart((COLUMN_COUNT + text.length) / 2);
}

function formatItem([name, centavos]: [string, number]): string {
  return (
    name + (centavos / 100).toFixed(2).padStart(COLUMN_COUNT - name.length)
  );
}

function listLines({store, date, items}: ReceiptContent): string[] {
  const rule = '-'.repeat(COLUMN_COUNT);
  const totalCentavos = items.reduce((sum, [, centavos]) => sum + centavos, 0);
  return [
    centerText(store),
    centerText('Official receipt'),
    centerText(date),
    rule,
    ...items.map(formatItem),
    rule,
    formatItem(['Total', totalCentavos]),
    '',
    centerText('Salamat po'),
  ].map(line => line.toUpperCase());
}

/** `x` and `y` are relative to the first character. */
function hasInk(lines: string[], x: number, y: number): boolean {
  const character =
    lines[Math.floor(y / LINE_HEIGHT)]?.[Math.floor(x / CHARACTER_WIDTH)];
  const row =
    GLYPHS[character]?.[Math.floor((y % LINE_HEIGHT) / DOT_PIXELS)] ?? '0';
  const dots = Number(row).toString(2).padStart(3, '0');
  return dots[Math.floor((x % CHARACTER_WIDTH) / DOT_PIXELS)] === '1';
}

/** Returns a PNG file of a till receipt that lies on a table. */
export function drawReceipt(content: ReceiptContent): Buffer<ArrayBuffer> {
  const lines = listLines(content);
  const width = COLUMN_COUNT * CHARACTER_WIDTH + 4 * MARGIN;
  const height = lines.length * LINE_HEIGHT + 4 * MARGIN;
  const image = new PNG({width, height});
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const tearDepth = Math.abs((x % 12) - 6);
      const isPaper =
        Math.min(x, width - x, y - tearDepth, height - y - tearDepth) > MARGIN;
      const paperColor = hasInk(lines, x - 2 * MARGIN, y - 2.5 * MARGIN)
        ? INK_COLOR
        : PAPER_COLOR;
      image.data.set(
        [...(isPaper ? paperColor : TABLE_COLOR), 255],
        4 * (y * width + x),
      );
    }
  }
  return Buffer.from(PNG.sync.write(image));
}
