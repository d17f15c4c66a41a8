import { encloses, overlap } from '../geometry/boxes.js';

const CELL = 64;
const CELLS_ACROSS = 1024;

/** Remembers which parts of a viewport are taken, in cells, so that a check looks only at its neighbours. */
export function createLabelSpace(viewport) {
  const cells = new Map();

  function someCell(box, test) {
    for (let row = Math.floor(box.y / CELL); row * CELL <= box.y + box.height; row++) {
      for (let column = Math.floor(box.x / CELL); column * CELL <= box.x + box.width; column++) {
        if (test(row * CELLS_ACROSS + column)) return true;
      }
    }
    return false;
  }

  function take(box) {
    someCell(box, (cell) => {
      if (!cells.get(cell)?.push(box)) cells.set(cell, [box]);
    });
  }

  const isFree = (box) =>
    encloses(viewport, box) && !someCell(box, (cell) => cells.get(cell)?.some((taken) => overlap(taken, box)));

  /** Takes the first free box that `boxFor` makes of the candidates. Null if none is free. */
  function takeFirst(candidates, boxFor) {
    for (const candidate of candidates) {
      const box = boxFor(candidate);
      if (!isFree(box)) continue;
      take(box);
      return box;
    }
    return null;
  }

  return { take, takeFirst };
}
