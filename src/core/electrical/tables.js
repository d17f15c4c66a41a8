export const VOLTAGES = [120, 208, 240, 277, 480];
export const MATERIAL_NAMES = { Cu: 'Copper', Al: 'Aluminum' };
export const MATERIALS = Object.keys(MATERIAL_NAMES);
export const BREAKER_SIZES = [15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100];

/** Thinnest first. Every table below is in this order. */
export const SIZES = ['12', '10', '8', '6', '4', '3', '2'];

export const CIRCULAR_MILS = [6530, 10380, 16510, 26240, 41740, 52620, 66360];

const byWire = (table) => (wire) => table[wire.material][SIZES.indexOf(wire.awg)];

/** NEC Chapter 9, Table 9: AC resistance in PVC conduit at 75 °C. */
export const ohmsPer1000Ft = byWire({
  Cu: [2.0, 1.2, 0.78, 0.49, 0.31, 0.25, 0.19],
  Al: [3.2, 2.0, 1.3, 0.81, 0.51, 0.4, 0.32],
});

/** NEC Table 310.16, 60 °C column. */
export const ampacity = byWire({
  Cu: [20, 30, 40, 55, 70, 85, 95],
  Al: [15, 25, 35, 40, 55, 65, 75],
});

/** NEC 240.4(D), and the next standard size under 240.4(B). */
export const largestBreaker = byWire({
  Cu: [20, 30, 40, 60, 70, 90, 100],
  Al: [15, 25, 35, 40, 60, 70, 80],
});

export const wireName = ({ awg, material }) => `#${awg} ${material}`;
