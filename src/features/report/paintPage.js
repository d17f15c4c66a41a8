// Paints a page of shapes. Shapes run down from the top left, so the page is flipped once to match.
import {
  beginText,
  clip,
  concatTransformationMatrix,
  endPath,
  endText,
  LineJoinStyle,
  PDFHexString,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  setTextMatrix,
  showText,
} from '@cantoo/pdf-lib';
import { colors } from '../../components/colors.js';

const inkOf = (name) =>
  name && rgb(...[1, 3, 5].map((start) => parseInt(colors[name].slice(start, start + 2), 16) / 255));

const ALIGNMENT = { start: 0, middle: 0.5, end: 1 };

export function paintPage(document, { width, height, shapes }, { typefaces, planImage }) {
  const page = document.addPage([width, height]);
  const fontKeys = {};

  function within(operators, paint) {
    page.pushOperators(pushGraphicsState(), ...operators);
    paint();
    page.pushOperators(popGraphicsState());
  }

  // pdf-lib draws paths and images for an upward y axis, so they are flipped back.
  const upward = (paint) => within([concatTransformationMatrix(1, 0, 0, -1, 0, 0)], paint);

  function paintText({ text, x, y, size, weight, color, align = 'start' }) {
    const { font, glyphsOf } = typefaces.faces[weight];
    fontKeys[weight] ??= page.node.newFontDictionary(font.name, font.ref);
    page.pushOperators(
      beginText(),
      setFillingColor(inkOf(color)),
      setFontAndSize(fontKeys[weight], size),
      setTextMatrix(1, 0, 0, -1, x - ALIGNMENT[align] * typefaces.measure(text, { size, weight }), y),
      showText(
        PDFHexString.of(
          glyphsOf(text)
            .map((glyph) => glyph.code)
            .join(''),
        ),
      ),
      endText(),
    );
  }

  const paintPath = ({ d, fill, stroke, width: borderWidth, dash, opacity }) =>
    upward(() =>
      page.drawSvgPath(d, {
        x: 0,
        y: 0,
        color: inkOf(fill),
        borderColor: inkOf(stroke),
        borderWidth,
        borderDashArray: dash,
        opacity,
      }),
    );

  const paintPlan = (box) => upward(() => page.drawImage(planImage, { ...box, y: -box.y - box.height }));

  const paintGroup = ({ group, box, scale }) =>
    within(
      [
        rectangle(box.x, box.y, box.width, box.height),
        clip(),
        endPath(),
        concatTransformationMatrix(scale, 0, 0, scale, box.x, box.y),
      ],
      () => group.forEach(paint),
    );

  function paint(shape) {
    if (shape.group) paintGroup(shape);
    else if (shape.planImage) paintPlan(shape.planImage);
    else if (shape.d) paintPath(shape);
    else paintText(shape);
  }

  within([concatTransformationMatrix(1, 0, 0, -1, 0, height), setLineJoin(LineJoinStyle.Round)], () =>
    shapes.forEach(paint),
  );
}
