// Usage: npm run simulate -- [runs]
import { simulateMany } from './simulate.js';

const totals = await simulateMany(Number(process.argv[2] ?? 10_000));
console.log(totals);
process.exitCode = totals.faults.length > 0 ? 1 : 0;
